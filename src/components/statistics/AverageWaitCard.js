import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';

/** `dayCount` is null when there are no patients to average. */
export function AverageWaitCard({ label, dayCount, caption }) {
  const { t } = useTranslation();
  const value =
    dayCount === null ? '—' : t('common.dayCount', { count: dayCount });
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}, ${caption}`}
      style={styles.card}
    >
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Text variant="display">{value}</Text>
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: spacing.md },
});
