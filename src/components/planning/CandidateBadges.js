import { matchesSpecialty } from '@nextword/domain/slotCandidates';
import { useTranslation } from 'react-i18next';
import { useShallowSelector } from '../../hooks/useSync';
import { selectPatientWarnings } from '../../store/patientSelectors';
import { PriorityBadge } from '../patients/PriorityBadge';
import { PrescriptionWarningBadge } from '../prescriptions/PrescriptionWarningBadge';
import { Badge, Row } from '../ui';

/** Shows the priority of `patient`, why they fit the slot, and their prescription status. */
export function CandidateBadges({ patient, therapist }) {
  const { t } = useTranslation();
  const { prescriptionStatus, remainingDays } = useShallowSelector(
    selectPatientWarnings,
    patient,
  );
  return (
    <Row wrap gap="xs">
      <PriorityBadge priority={patient.priority} />
      <Badge
        tone="success"
        icon="check"
        label={t(
          patient.preferredSlots.length > 0
            ? 'fillSlot.prefersTime'
            : 'patient.anyTime',
        )}
      />
      {matchesSpecialty(patient, therapist) && (
        <Badge tone="success" icon="check" label={t('fillSlot.specialty')} />
      )}
      {prescriptionStatus === 'valid' && (
        <Badge
          tone="success"
          icon="file-check-outline"
          label={t('fillSlot.prescriptionValid')}
        />
      )}
      <PrescriptionWarningBadge
        prescriptionStatus={prescriptionStatus}
        remainingDays={remainingDays}
        needsPrescription={!prescriptionStatus}
      />
    </Row>
  );
}
