import { countDaysBetween } from '@nextword/domain/dates';
import { getPrescriptionStatus } from '@nextword/domain/prescriptions';
import { useTranslation } from 'react-i18next';
import { usePrescriptionText } from '../../hooks/usePrescriptionText';
import { useCalendar } from '../../hooks/useSync';
import { PatientRecordRow } from '../patients/PatientRecordRow';
import { Badge, IconTile } from '../ui';
import { STATUS_APPEARANCES } from './statusAppearance';

/** Other props go to the PatientRecordRow. */
export function PrescriptionRow({ prescription, ...rowProps }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { title, subtitle } = usePrescriptionText(prescription);
  const status = getPrescriptionStatus(prescription, calendar);
  const appearance = STATUS_APPEARANCES[status];
  const statusLabel =
    status === 'expiring'
      ? t('prescriptionStatus.daysLeft', {
          count: countDaysBetween(calendar.today, prescription.validUntil),
        })
      : t(`prescriptionStatus.${status}`);

  return (
    <PatientRecordRow
      document={prescription}
      leading={<IconTile {...appearance} />}
      title={title}
      subtitle={subtitle}
      badge={<Badge tone={appearance.tone} label={statusLabel} />}
      {...rowProps}
    />
  );
}
