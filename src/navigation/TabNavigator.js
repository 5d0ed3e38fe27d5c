import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { WaitingListScreen } from '../screens/patients/WaitingListScreen';
import { TherapistsScreen } from '../screens/therapists/TherapistsScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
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
