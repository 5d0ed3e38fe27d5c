import { useTranslation } from 'react-i18next';
import { TabLayout } from '../../components/layout';
import { ReminderList } from '../../components/reminders/ReminderList';
import { FirstSyncBoundary } from '../../components/sync/FirstSyncBoundary';
import { useContactActions } from '../../hooks/useContactActions';
import { useReminderActions } from '../../hooks/useReminderActions';
import { ALL_LOCATIONS } from '../../store/locationSelectors';

/** Covers all of the member's locations. The route's optional `view` is 'mine' or 'team'. */
export function RemindersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { callPatient, logContact, contactSheet } = useContactActions();
  const { completeReminder, snoozeReminder } = useReminderActions();
  return (
    <TabLayout title={t('titles.reminders')} showLocation={false}>
      <FirstSyncBoundary locationId={ALL_LOCATIONS}>
        <ReminderList
          view={route.params?.view ?? 'mine'}
          onChangeView={view => navigation.setParams({ view })}
          onCall={callPatient}
          onLogContact={logContact}
          onSnooze={snoozeReminder}
          onComplete={completeReminder}
        />
      </FirstSyncBoundary>
      {contactSheet}
    </TabLayout>
  );
}
