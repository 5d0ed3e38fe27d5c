import { getFullName } from '@nextword/domain/text';
import { calculateWaitingDays } from '@nextword/domain/waitingList';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useCalendar, useSelector } from '../../hooks/useSync';
import { selectLocationName } from '../../store/locationSelectors';
import { selectQueuePosition } from '../../store/patientSelectors';
import { hasUnsentChanges } from '../../sync/mutations';
import { joinDetails } from '../../utils/joinDetails';
import {
  describePatient,
  summarizePreferredSlots,
} from '../../utils/patientText';
import { ContactButtons } from '../contacts/ContactButtons';
import { UnsentBadge } from '../sync/UnsentBadge';
import { Card, ProfileHeading, Row, StatStrip } from '../ui';
import { PriorityBadge } from './PriorityBadge';

const STATE_TIMESTAMP_FIELDS = {
  place_found: 'placedAt',
  in_treatment: 'treatmentStartAt',
  archived: 'archivedAt',
};

export function PatientHeaderCard({ patient }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { formatTimestampDate } = useDateFormatter();
  const locationName = useSelector(selectLocationName, patient.locationId);
  const position = useSelector(selectQueuePosition, patient);
  const isWaiting = patient.state === 'waiting';
  const waitingDays = calculateWaitingDays(patient, calendar);

  const waitStat = {
    value: waitingDays,
    label: t(
      isWaiting ? 'patientDetail.daysWaiting' : 'patientDetail.daysWaited',
      { count: waitingDays },
    ),
  };
  const stateStat = isWaiting
    ? {
        value: t('patientDetail.position', { count: position, ordinal: true }),
        label: t('patientDetail.inLine'),
      }
    : {
        value: formatTimestampDate(
          patient[STATE_TIMESTAMP_FIELDS[patient.state]],
        ),
        label: t(`patientDetail.stateDate.${patient.state}`),
      };

  return (
    <Card>
      <ProfileHeading
        name={getFullName(patient)}
        subtitle={joinDetails(
          describePatient(t, patient, calendar.today),
          locationName,
        )}
        badge={<PriorityBadge priority={patient.priority} />}
      />
      {hasUnsentChanges(patient) && (
        <Row>
          <UnsentBadge document={patient} />
        </Row>
      )}
      <StatStrip
        stats={[
          waitStat,
          stateStat,
          summarizePreferredSlots(t, patient.preferredSlots),
        ]}
      />
      <ContactButtons patient={patient} />
    </Card>
  );
}
