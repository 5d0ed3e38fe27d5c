import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { OverlayHost } from '../components/ui';

const Stack = createNativeStackNavigator();

function buildNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...colors, card: colors.surface, notification: colors.error },
  };
}

/** `routes` maps route names to screens, and starts with the initial route. */
export function StackNavigator({ routes, children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {children}
      </OverlayHost>
    </NavigationContainer>
  );
}
