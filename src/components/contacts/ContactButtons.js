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
        icon="phone-outline"
        label={t('common.call')}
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
