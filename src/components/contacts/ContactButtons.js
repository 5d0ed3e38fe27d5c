import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import { Button, Row } from '../ui';

export function ContactButtons({ patient }) {
  const { t } = useTranslation();
  const { callPatient, logContact, contactSheet } = useContactActions();
  return (
    <Row wrap>
      <Button
        compact
        fill
        variant="tonal"
        icon={patient.phone ? 'phone-outline' : 'phone-off-outline'}
        label={t(patient.phone ? 'common.call' : 'patient.noPhone')}
        disabled={!patient.phone}
        onPress={() => callPatient(patient)}
      />
      <Button
        compact
        fill
        variant="tonal"
        icon="message-plus-outline"
        label={t('contactForm.addTitle')}
        onPress={() => logContact(patient)}
      />
      {contactSheet}
    </Row>
  );
}
