export { LOGO_COLORS } from './colors';
export { radii, shadows, sizes, spacing } from './dimensions';
export { darkTheme, lightTheme } from './paperThemes';
export { textStyles } from './textStyles';
export { useColors } from './useColors';
