import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, StatusMessage } from '../ui';

export function NoRemindersMessage({ view }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon="bell-check-outline"
      title={t(`reminders.emptyTitle.${view}`)}
      message={t(`reminders.emptyMessage.${view}`)}
    >
      {view === 'mine' && (
        <Button
          variant="tonal"
          label={t('reminders.openWaitingList')}
          onPress={() => navigation.navigate('WaitingList', { tab: 'waiting' })}
        />
      )}
    </StatusMessage>
  );
}
