// Must come first: it defines crypto.getRandomValues, which Firestore and the database key need.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApi } from './src/api/createApi';
import { createAuthPersistence } from './src/api/createAuthPersistence';
import { App } from './src/App';
import { firebaseConfig } from './src/config/firebaseConfig';
import { appState } from './src/device/appState';
import { backButton } from './src/device/backButton';
import { biometrics } from './src/device/biometrics';
import { createConnectivity } from './src/device/connectivity';
import { database } from './src/device/database';
import { DateTimePicker } from './src/device/dateTimePicker';
import { files } from './src/device/files';
import { links } from './src/device/links';
import { locale } from './src/device/locale';
import { createNotifications } from './src/device/notifications';
import { secureStorage } from './src/device/secureStorage';
import { splashScreen } from './src/device/splashScreen';

const device = {
  appState,
  backButton,
  biometrics,
  connectivity: createConnectivity(),
  database,
  DateTimePicker,
  files,
  links,
  locale,
  notifications: createNotifications(),
  secureStorage,
  splashScreen,
};

const api = createApi({
  ...firebaseConfig,
  authPersistence: createAuthPersistence(secureStorage),
});

function Root() {
  return <App api={api} device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
