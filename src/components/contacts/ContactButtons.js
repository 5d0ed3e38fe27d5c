import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import { Button, Row } from '../ui';

export function ContactButtons({ patient }) {
  const { t } = useTranslation();
  const { callPatient } = useContactActions();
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
    </Row>
  );
}
