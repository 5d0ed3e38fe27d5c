import { useTranslation } from 'react-i18next';
import { formatFreeSlots } from '../../utils/capacityText';
import { Badge } from '../ui';

export function FreeSlotsBadge({ freeSlots }) {
  const { t } = useTranslation();
  const label = formatFreeSlots(t, freeSlots);
  if (freeSlots < 0) {
    return <Badge tone="error" icon="alert-outline" label={label} />;
  }
  return <Badge tone={freeSlots > 0 ? 'success' : 'neutral'} label={label} />;
}
