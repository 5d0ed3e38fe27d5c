import {
  isArchived,
  isTransitionAllowed,
} from '@nextword/domain/patientStates';
import { useTranslation } from 'react-i18next';
import { Banner, SegmentedControl } from '../ui';

const ACTIVE_STATES = ['waiting', 'place_found', 'in_treatment'];

export function StateSelector({ patient, onChangeState }) {
  const { t } = useTranslation();

  if (isArchived(patient)) {
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        message={t('patientDetail.archivedBecause', {
          reason: t(`archiveReasons.${patient.archiveReason}`),
        })}
      />
    );
  }
  const options = ACTIVE_STATES.map(state => ({
    value: state,
    label: t(`states.${state}`),
    disabled:
      state !== patient.state && !isTransitionAllowed(patient.state, state),
  }));
  return (
    <SegmentedControl
      role="radio"
      label={t('fields.state')}
      options={options}
      value={patient.state}
      onChange={onChangeState}
    />
  );
}
