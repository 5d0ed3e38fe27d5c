import {
  buildSlot,
  parseSlot,
  TIMES_OF_DAY,
  WEEKDAYS,
} from '@nextword/domain/slots';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/joinDetails';
import { formatSpecialties } from '../../utils/therapistText';
import { Avatar, Card, Icon, ListRow, SegmentedControl } from '../ui';

export function SlotCard({ capacity, slot, onPressTherapist, onChangeSlot }) {
  const { therapist, freeSlots } = capacity;
  const { weekday, timeOfDay } = parseSlot(slot);
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        accessibilityHint={t('assignTherapist.changeTitle')}
        leading={<Avatar name={therapist.name} />}
        title={therapist.name}
        subtitle={joinDetails(
          t('fillSlot.freeSlots', { count: Math.max(0, freeSlots) }),
          formatSpecialties(t, therapist),
        )}
        trailing={<Icon name="chevron-down" />}
        onPress={onPressTherapist}
      />
      <SegmentedControl
        role="radio"
        label={t('fillSlot.weekday')}
        options={WEEKDAYS.map(value => ({
          value,
          label: t(`weekdays.${value}`),
        }))}
        value={weekday}
        onChange={value => onChangeSlot(buildSlot(value, timeOfDay))}
      />
      <SegmentedControl
        role="radio"
        label={t('fillSlot.timeOfDay')}
        options={TIMES_OF_DAY.map(value => ({
          value,
          label: t(`timesOfDay.${value}`),
        }))}
        value={timeOfDay}
        onChange={value => onChangeSlot(buildSlot(weekday, value))}
      />
    </Card>
  );
}
