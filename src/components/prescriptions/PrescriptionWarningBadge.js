import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import { STATUS_APPEARANCES } from './statusAppearance';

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
          {...STATUS_APPEARANCES.expiring}
          label={t('prescriptionStatus.daysLeft', { count: remainingDays })}
        />
      )}
      {prescriptionStatus === 'expired' && (
        <Badge
          {...STATUS_APPEARANCES.expired}
          label={t('prescriptionStatus.expired')}
        />
      )}
      {needsPrescription && (
        <Badge icon="file-outline" label={t('prescriptionStatus.needed')} />
      )}
    </>
  );
}
