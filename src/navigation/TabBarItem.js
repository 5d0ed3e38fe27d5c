import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon, Row, Text, Touchable } from '../components/ui';
import { radii, useColors } from '../theme';

export function TabBarItem({ label, icon, badgeCount = 0, selected, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = selected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0
          ? t('common.tabWithBadge', { label, count: badgeCount })
          : label
      }
      aria-selected={selected}
      onPress={onPress}
      style={[
        styles.item,
        selected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {/* In a column, Yoga would limit the badge to the width of the icon. */}
      <Row>
        <Icon name={icon} size={24} color={color} />
        {badgeCount > 0 && (
          <Badge size={18} allowFontScaling={false} style={styles.badge}>
            {badgeCount}
          </Badge>
        )}
      </Row>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 14,
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
  },
});
