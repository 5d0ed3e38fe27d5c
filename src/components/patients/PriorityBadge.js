import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const APPEARANCES = {
  urgent: { icon: 'chevron-double-up', tone: 'error' },
  high: { icon: 'chevron-up', tone: 'warning' },
  normal: { tone: 'neutral' },
};

export function PriorityBadge({ priority }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`priorities.${priority}`)} {...APPEARANCES[priority]} />
  );
}
