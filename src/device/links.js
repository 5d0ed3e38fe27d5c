import { Linking } from 'react-native';

export const links = {
  /** Resolves with the URL that launched the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  /** Rejects if no app handles `url`. Unlike canOpenURL, it needs no declared URL schemes. */
  openUrl: url => Linking.openURL(url),
};
