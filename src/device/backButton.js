import { BackHandler } from 'react-native';

export const backButton = {
  /** A press reaches only the latest listener, and does not navigate. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
