import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashMessage } from './components/app/CrashMessage';
import { AppLock } from './components/privacy/AppLock';
import { InviteLinkProvider } from './components/team/InviteLinkProvider';
import { ToastHost } from './components/ui';
import { createI18n } from './config/createI18n';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createSession } from './session/createSession';
import { darkTheme, lightTheme } from './theme';

/** `api` comes from src/api/createApi.js. `device` holds the adapters of src/device/. */
export function App({ api, device }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [i18n] = useState(() => createI18n(device.locale.getLanguage()));
  const [services] = useState(() => ({
    api,
    device,
    session: createSession({ api, device }),
  }));

  useEffect(() => {
    services.session.start();
    return () => {
      services.session.stop();
    };
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <PaperProvider theme={theme}>
              <StatusBar
                barStyle={theme.dark ? 'light-content' : 'dark-content'}
              />
              <ErrorBoundary
                FallbackComponent={CrashMessage}
                onError={() => device.splashScreen.hide()}
              >
                <AppLock>
                  <ToastHost>
                    <InviteLinkProvider>
                      <RootNavigator />
                    </InviteLinkProvider>
                  </ToastHost>
                </AppLock>
              </ErrorBoundary>
            </PaperProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
