import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PriorityBadge } from '../patients/PriorityBadge';
import { PRIORITY_COLORS } from '../statistics/priorityColors';
import { Column, ProgressBar, Row, Text } from '../ui';

const BADGE_WIDTH = 86;
const COUNT_WIDTH = 30;

export function PriorityBars({ distribution, total }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return distribution.map(({ value: priority, count }) => (
    <Row
      key={priority}
      accessible
      aria-label={`${t(`priorities.${priority}`)}: ${count}`}
    >
      <Row style={{ minWidth: BADGE_WIDTH * fontScale }}>
        <PriorityBadge priority={priority} />
      </Row>
      <Column fill>
        <ProgressBar
          total={total}
          segments={[{ value: count, color: PRIORITY_COLORS[priority] }]}
        />
      </Column>
      <Text
        variant="subheading"
        align="right"
        style={{ minWidth: COUNT_WIDTH * fontScale }}
      >
        {count}
      </Text>
    </Row>
  ));
}
