import { useEffect } from 'react';
import { BusyIndicator } from '../components/app/BusyIndicator';
import { useDevice } from '../hooks/useServices';
import { useSessionState } from '../hooks/useSession';
import { SyncContext } from '../hooks/useSync';
import { SIGN_IN_ROUTES } from '../screens/auth/routes';
import { StartupErrorScreen } from '../screens/auth/StartupErrorScreen';
import { PUBLIC_PRIVACY_ROUTES } from '../screens/privacy/routes';
import {
  DISABLED_MEMBER_ROUTES,
  NO_PRACTICE_ROUTES,
} from '../screens/team/routes';
import { MemberNavigator } from './MemberNavigator';
import { StackNavigator } from './StackNavigator';

const ROUTES_BY_STATUS = {
  signedOut: { ...SIGN_IN_ROUTES, ...PUBLIC_PRIVACY_ROUTES },
  noPractice: { ...NO_PRACTICE_ROUTES, ...PUBLIC_PRIVACY_ROUTES },
  disabled: { ...DISABLED_MEMBER_ROUTES, ...PUBLIC_PRIVACY_ROUTES },
};

export function RootNavigator() {
  const { splashScreen } = useDevice();
  const { status, sync } = useSessionState(state => state);
  const isStarting = status === 'starting';

  useEffect(() => {
    if (!isStarting) {
      splashScreen.hide();
    }
  }, [isStarting, splashScreen]);

  switch (status) {
    case 'starting':
      return <BusyIndicator />;
    case 'failed':
      return <StartupErrorScreen />;
    case 'active':
      return (
        <SyncContext value={sync}>
          <MemberNavigator />
        </SyncContext>
      );
    default:
      return <StackNavigator key={status} routes={ROUTES_BY_STATUS[status]} />;
  }
}
