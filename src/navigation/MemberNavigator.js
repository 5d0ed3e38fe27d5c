import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationService } from '../components/notifications/NotificationService';
import { useSelector } from '../hooks/useSync';
import { PATIENT_ROUTES } from '../screens/patients/routes';
import { PLANNING_ROUTES } from '../screens/planning/routes';
import { PRESCRIPTION_ROUTES } from '../screens/prescriptions/routes';
import { PRIVACY_ROUTES } from '../screens/privacy/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { SPREADSHEET_ROUTES } from '../screens/spreadsheets/routes';
import { STATISTICS_ROUTES } from '../screens/statistics/routes';
import { PracticeLoadingScreen } from '../screens/sync/PracticeLoadingScreen';
import { SYNC_ROUTES } from '../screens/sync/routes';
import { TEAM_ROUTES } from '../screens/team/routes';
import { THERAPIST_ROUTES } from '../screens/therapists/routes';
import {
  selectIsPracticeLoaded,
  selectMember,
} from '../store/practiceSelectors';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const ROUTES = {
  Tabs: TabNavigator,
  ...PATIENT_ROUTES,
  ...PLANNING_ROUTES,
  ...PRESCRIPTION_ROUTES,
  ...PRIVACY_ROUTES,
  ...SETTINGS_ROUTES,
  ...SPREADSHEET_ROUTES,
  ...STATISTICS_ROUTES,
  ...SYNC_ROUTES,
  ...TEAM_ROUTES,
  ...THERAPIST_ROUTES,
};

function useMemberLanguage() {
  const { i18n } = useTranslation();
  const language = useSelector(state => selectMember(state)?.language);
  useLayoutEffect(() => {
    if (language && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);
}

export function MemberNavigator() {
  const isPracticeLoaded = useSelector(selectIsPracticeLoaded);
  useMemberLanguage();

  if (!isPracticeLoaded) {
    return <PracticeLoadingScreen />;
  }
  return (
    <StackNavigator routes={ROUTES}>
      <NotificationService />
    </StackNavigator>
  );
}
