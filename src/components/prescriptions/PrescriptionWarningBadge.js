import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

/** Takes the result of selectPatientWarnings. Renders nothing when there is no warning. */
export function PrescriptionWarningBadge({
  prescriptionStatus,
  remainingDays,
  needsPrescription,
}) {
  const { t } = useTranslation();
  return (
    <>
      {prescriptionStatus === 'expiring' && (
        <Badge
          tone="warning"
          icon="file-clock-outline"
          label={t('prescriptionStatus.daysLeft', { count: remainingDays })}
        />
      )}
      {prescriptionStatus === 'expired' && (
        <Badge
          tone="error"
          icon="file-alert-outline"
          label={t('prescriptionStatus.expired')}
        />
      )}
      {needsPrescription && (
        <Badge icon="file-outline" label={t('prescriptionStatus.needed')} />
      )}
    </>
  );
}
