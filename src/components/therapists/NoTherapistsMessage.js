import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectIsAdmin } from '../../store/practiceSelectors';
import { Button, StatusMessage } from '../ui';

export function NoTherapistsMessage({ title, locationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <StatusMessage
      icon="account-heart-outline"
      title={title ?? t('noTherapists.title')}
      message={t(
        isAdmin ? 'noTherapists.adminMessage' : 'noTherapists.staffMessage',
      )}
    >
      {isAdmin && (
        <Button
          icon="plus"
          label={t('noTherapists.add')}
          onPress={() => navigation.navigate('TherapistForm', { locationId })}
        />
      )}
    </StatusMessage>
  );
}
