import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMemberNames } from '../../hooks/useMemberNames';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatDateInput } from '../../utils/dateInput';
import { formatPreferredSlots } from '../../utils/patientText';
import { Card, DetailRow, DividedList, IconButton } from '../ui';

export function PatientDetailsCard({ patient }) {
  const { t } = useTranslation();
  const { formatTimestampDate, formatTime } = useDateFormatter();
  const { composeEmail } = useOpenLink();
  const getMemberName = useMemberNames();
  const { phone, email, guardianName, birthDate, notes, consentAt } = patient;
  const consentText = t(
    patient.importId
      ? 'patientDetail.consentImported'
      : 'patientDetail.consentRecorded',
    {
      date: formatTimestampDate(consentAt),
      time: formatTime(consentAt),
      name: getMemberName(patient.consentRecordedBy),
    },
  );

  return (
    <Card title={t('patientDetail.details')}>
      <DividedList>
        {notes !== '' && <DetailRow label={t('fields.notes')} value={notes} />}
        {phone && <DetailRow label={t('fields.phone')} value={phone} />}
        {email && (
          <DetailRow
            label={t('fields.email')}
            value={email}
            trailing={
              <IconButton
                tone="primary"
                icon="email-outline"
                label={t('patientDetail.writeEmail')}
                onPress={() => composeEmail(email)}
              />
            }
          />
        )}
        {Boolean(guardianName) && (
          <DetailRow label={t('fields.guardianName')} value={guardianName} />
        )}
        {birthDate && (
          <DetailRow
            label={t('fields.birthDate')}
            value={formatDateInput(birthDate)}
          />
        )}
        <DetailRow
          label={t('fields.preferredSlots')}
          value={formatPreferredSlots(t, patient.preferredSlots)}
        />
        <DetailRow
          label={t('fields.addedAt')}
          value={formatTimestampDate(patient.addedAt)}
        />
        <DetailRow label={t('fields.consent')} value={consentText} />
      </DividedList>
    </Card>
  );
}
