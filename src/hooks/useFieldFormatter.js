import { useTranslation } from 'react-i18next';
import { selectTherapistsById } from '../store/documentSelectors';
import { selectLocationsById } from '../store/locationSelectors';
import { formatPreferredSlots, formatSlot } from '../utils/patientText';
import { isEmptyValue } from '../utils/reviewFields';
import { useDateFormatter } from './useDateFormatter';
import { useMemberNames } from './useMemberNames';
import { useSelector } from './useSync';

const EMPTY_VALUE_KEYS = {
  preferredSlots: 'patient.anyTime',
  closedReason: 'fieldValues.open',
};

/** Returns `formatField(fieldName, value)` for patients, prescriptions, contacts and therapists. */
export function useFieldFormatter() {
  const { t } = useTranslation();
  const { formatDate, formatTimestampDate, formatDateTime } =
    useDateFormatter();
  const getMemberName = useMemberNames();
  const locations = useSelector(selectLocationsById);
  const therapists = useSelector(selectTherapistsById);

  const formatGroup = group => t(`diagnosisGroups.${group}`);
  const formatBoolean = value =>
    t(value ? 'fieldValues.yes' : 'fieldValues.no');
  const formatName = document => document?.name ?? t('recordGone.title');
  const formatters = {
    active: formatBoolean,
    addedAt: formatTimestampDate,
    archiveReason: reason => t(`archiveReasons.${reason}`),
    assignedSlot: slot => formatSlot(t, slot),
    at: formatDateTime,
    birthDate: formatDate,
    channel: channel => t(`contactChannels.${channel}`),
    closedReason: reason => t(`prescriptionStatus.${reason}`),
    diagnosisGroup: formatGroup,
    issueDate: formatDate,
    locationId: id => formatName(locations.get(id)),
    memberId: getMemberName,
    outcome: outcome => t(`contactOutcomes.${outcome}`),
    preferredSlots: slots => formatPreferredSlots(t, slots),
    priority: priority => t(`priorities.${priority}`),
    reminderAt: formatDateTime,
    reminderDone: formatBoolean,
    specialties: groups => groups.map(formatGroup).join(', '),
    state: state => t(`states.${state}`),
    therapistId: id => formatName(therapists.get(id)),
    validUntil: formatDate,
  };

  return function formatField(fieldName, value) {
    return isEmptyValue(value)
      ? t(EMPTY_VALUE_KEYS[fieldName] ?? 'fieldValues.empty')
      : (formatters[fieldName] ?? String)(value);
  };
}
