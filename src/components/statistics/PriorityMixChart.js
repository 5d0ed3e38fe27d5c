import { useTranslation } from 'react-i18next';
import { PriorityBadge } from '../patients/PriorityBadge';
import { Column, Row, Text } from '../ui';
import { DonutChart } from './DonutChart';
import { PRIORITY_COLORS } from './priorityColors';
import { describeDistribution, formatShare } from './shareText';

export function PriorityMixChart({ distribution }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={describeDistribution(t, distribution, 'priorities')}
      gap="lg"
    >
      <DonutChart
        segments={distribution.map(share => ({
          value: share.count,
          color: PRIORITY_COLORS[share.value],
        }))}
      />
      <Column fill gap="sm">
        {distribution.map(share => (
          <Row key={share.value} wrap gap="xs" justify="space-between">
            <PriorityBadge priority={share.value} />
            <Text>{formatShare(t, share)}</Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}
