import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../hooks/useSync';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { WaitingListScreen } from '../screens/patients/WaitingListScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { TherapistsScreen } from '../screens/therapists/TherapistsScreen';
import { selectDueReminderCount } from '../store/reminderSelectors';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const dueReminderCount = useSelector(selectDueReminderCount);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{
          title: t('titles.dashboard'),
          icon: 'view-dashboard-outline',
        }}
      />
      <Tab.Screen
        name="WaitingList"
        component={WaitingListScreen}
        options={{
          title: t('titles.waitingList'),
          icon: 'format-list-bulleted',
        }}
      />
      <Tab.Screen
        name="Reminders"
        component={RemindersScreen}
        options={{
          title: t('titles.reminders'),
          icon: 'bell-outline',
          tabBarBadge: dueReminderCount,
        }}
      />
      <Tab.Screen
        name="Therapists"
        component={TherapistsScreen}
        options={{
          title: t('titles.therapists'),
          icon: 'account-heart-outline',
        }}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{ title: t('titles.more'), icon: 'dots-horizontal' }}
      />
    </Tab.Navigator>
  );
}
