import { MIN_PLACEMENTS } from '@nextword/domain/waitEstimate';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectWaitEstimate } from '../../store/planningSelectors';
import { Card, ListRow, Text } from '../ui';

function formatEstimate(t, { status, minWeeks, maxWeeks }) {
  if (status !== 'estimated') {
    return t('waitEstimate.unavailable');
  }
  return t(minWeeks === 0 ? 'waitEstimate.upTo' : 'waitEstimate.range', {
    minWeeks,
    maxWeeks,
  });
}

export function WaitEstimateCard({ patient }) {
  const { t } = useTranslation();
  const estimate = useSelector(selectWaitEstimate, patient);

  if (!estimate) {
    return null;
  }
  return (
    <Card title={t('waitEstimate.title')}>
      <ListRow
        icon="timer-sand"
        tone={estimate.status === 'estimated' ? 'primary' : 'neutral'}
        title={formatEstimate(t, estimate)}
        subtitle={t('waitEstimate.position', { position: estimate.position })}
      />
      <Text color="secondaryText">
        {t(`waitEstimate.basis.${estimate.status}`, {
          ...estimate.queueFlow,
          minPlacements: MIN_PLACEMENTS,
        })}
      </Text>
    </Card>
  );
}
