import { Text as PaperText } from 'react-native-paper';
import { textStyles, useColors } from '../../theme';

/** `variant` is a key of textStyles, and `color` a key of the theme's colours. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <PaperText
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
