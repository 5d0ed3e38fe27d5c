import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { formatFreeSlots } from '../../utils/capacityText';
import { FreeSlotsBadge } from '../therapists/FreeSlotsBadge';
import { Badge, DividedList, Text, Touchable } from '../ui';

const COLUMN_NAMES = ['name', 'slots', 'assigned', 'free'];

export function CapacityTable({ capacities }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderRow({ therapist, assignedCount, freeSlots }) {
    const { id, name, weeklySlots, active } = therapist;
    const status = active
      ? formatFreeSlots(t, freeSlots)
      : t('therapist.inactive');
    return (
      <Touchable
        key={id}
        aria-label={t('capacityPlanning.row', {
          name,
          count: weeklySlots,
          assignedCount,
          status,
        })}
        onPress={() =>
          navigation.navigate('TherapistDetail', { therapistId: id })
        }
        style={[styles.row, styles.bodyRow]}
      >
        <Text style={styles.name}>{name}</Text>
        <Text align="right" style={styles.slots}>
          {weeklySlots}
        </Text>
        <Text align="right" style={styles.assigned}>
          {assignedCount}
        </Text>
        <View style={[styles.free, styles.badgeCell]}>
          {active ? (
            <FreeSlotsBadge freeSlots={freeSlots} />
          ) : (
            <Badge label={status} />
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <DividedList gap="xs">
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {COLUMN_NAMES.map(columnName => (
          <Text
            key={columnName}
            variant="caption"
            color="secondaryText"
            align={columnName === 'name' ? 'left' : 'right'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles[columnName]}
          >
            {t(`capacityPlanning.columns.${columnName}`)}
          </Text>
        ))}
      </View>
      {capacities.map(renderRow)}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headerRow: { paddingBottom: spacing.xs },
  bodyRow: { minHeight: sizes.touchTarget },
  name: { flex: 1 },
  slots: { width: '14%' },
  assigned: { width: '21%' },
  free: { width: '28%', minWidth: 84 },
  badgeCell: { alignItems: 'flex-end' },
});
