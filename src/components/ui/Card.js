import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing, useColors } from '../../theme';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

/** `title` and `action` are those of SectionTitle. `tone` tints the card. */
export function Card({
  title,
  action,
  tone,
  gap = 'md',
  style,
  children,
  ...props
}) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surface;
  return (
    <Container
      style={[
        styles.card,
        { gap: spacing[gap], backgroundColor, borderColor: colors.border },
        style,
      ]}
      {...props}
    >
      {title !== undefined && <SectionTitle title={title} action={action} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
