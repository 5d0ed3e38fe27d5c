import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';
import { STATE_APPEARANCES } from './stateAppearance';

export function StateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />;
}
