import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { WAIT_TIMEOUT_MS } from './waitUntil';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock of RectButton never calls onPress.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  RectButton: require('react-native').Pressable,
}));

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// The emulators update the app at any time, not only inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
