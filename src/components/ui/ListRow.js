import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowContent } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Begins with an IconTile (`icon`, `tone`) or any `leading` element. `onPress` is optional. */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  showChevron = false,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <RowContent trailing={trailing}>
        <Text variant="subheading" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </RowContent>
      {showChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
