import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PriorityBadge } from '../patients/PriorityBadge';
import { PRIORITY_COLORS } from '../statistics/priorityColors';
import { Column, ProgressBar, Row, Text } from '../ui';

export function PriorityBars({ distribution, total }) {
  const { t } = useTranslation();
  return distribution.map(({ value: priority, count }) => (
    <Row
      key={priority}
      accessible
      aria-label={`${t(`priorities.${priority}`)}: ${count}`}
    >
      <Row style={styles.badge}>
        <PriorityBadge priority={priority} />
      </Row>
      <Column fill>
        <ProgressBar
          total={total}
          segments={[{ value: count, color: PRIORITY_COLORS[priority] }]}
        />
      </Column>
      <Text variant="subheading" align="right" style={styles.count}>
        {count}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  badge: { minWidth: 86 },
  count: { minWidth: 30 },
});
