import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../hooks/useSync';
import { selectCapacityPlan } from '../../store/planningSelectors';
import { NoTherapistsMessage } from '../therapists/NoTherapistsMessage';
import { Card, StatStrip } from '../ui';
import { CapacityTable } from './CapacityTable';
import { PriorityBars } from './PriorityBars';

export function LocationCapacity({ location }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useSelector(selectCapacityPlan, location.id);
  const hasActiveTherapist = plan.capacities.some(
    ({ therapist }) => therapist.active,
  );
  const fillSlotAction = {
    label: t('fillSlot.title'),
    'aria-label': t('capacityPlanning.fillSlotAt', { name: location.name }),
    onPress: () => navigation.navigate('FillSlot', { locationId: location.id }),
  };

  return (
    <>
      {plan.capacities.length > 0 ? (
        <Card title={location.name}>
          <CapacityTable capacities={plan.capacities} />
        </Card>
      ) : (
        <NoTherapistsMessage
          locationId={location.id}
          title={t('capacityPlanning.noTherapists', { name: location.name })}
        />
      )}
      <Card
        title={t('capacityPlanning.slotsNeeded')}
        action={hasActiveTherapist && fillSlotAction}
      >
        <PriorityBars
          distribution={plan.neededByPriority}
          total={plan.neededSlots}
        />
        <StatStrip
          stats={[
            { value: plan.neededSlots, label: t('capacityPlanning.needed') },
            { value: plan.freeSlots, label: t('therapist.free') },
            {
              value: plan.shortfall,
              label: t('capacityPlanning.short', { count: plan.shortfall }),
            },
          ]}
        />
      </Card>
    </>
  );
}
