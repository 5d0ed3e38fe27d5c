import { isPrescriptionOpen } from '@nextword/domain/prescriptions';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../utils/joinDetails';
import { useDateFormatter } from './useDateFormatter';

/** Returns `{ title: 'Start by 10 Jan', subtitle: '10 sessions · Dr. Keller' }`. */
export function usePrescriptionText(prescription) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { issueDate, validUntil, sessions, therapyType, doctor } = prescription;
  return {
    title: isPrescriptionOpen(prescription)
      ? t('prescriptions.startBy', { date: formatDate(validUntil) })
      : t('prescriptions.issuedOn', { date: formatDate(issueDate) }),
    subtitle: joinDetails(
      t('prescriptions.sessionCount', { count: sessions }),
      doctor,
      therapyType,
    ),
  };
}
