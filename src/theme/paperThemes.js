import mapValues from 'lodash/mapValues';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

function buildPaperTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.info,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.infoContainer,
      onTertiaryContainer: colors.info,
      onErrorContainer: colors.error,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.neutralContainer,
      onSurfaceDisabled: colors.outline,
      outlineVariant: colors.border,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      elevation: mapValues(baseTheme.colors.elevation, () => colors.surface),
    },
  };
}

export const lightTheme = buildPaperTheme(
  MD3LightTheme,
  LIGHT_COLORS,
  DARK_COLORS,
);
export const darkTheme = buildPaperTheme(
  MD3DarkTheme,
  DARK_COLORS,
  LIGHT_COLORS,
);
