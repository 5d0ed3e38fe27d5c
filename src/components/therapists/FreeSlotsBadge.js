import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function FreeSlotsBadge({ freeSlots }) {
  const { t } = useTranslation();
  if (freeSlots < 0) {
    return (
      <Badge
        tone="error"
        icon="alert-outline"
        label={t('therapist.overCount', { count: -freeSlots })}
      />
    );
  }
  return (
    <Badge
      tone={freeSlots > 0 ? 'success' : 'neutral'}
      label={t('therapist.freeCount', { count: freeSlots })}
    />
  );
}
