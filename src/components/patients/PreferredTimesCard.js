import {
  buildSlot,
  SLOTS,
  TIMES_OF_DAY,
  WEEKDAYS,
} from '@nextword/domain/slots';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { SlotCell } from './SlotCell';

// Below this width, a label beside the cells would make them smaller than a touch target.
const MIN_WIDTH_FOR_SIDE_LABELS = 386;
const SIDE_LABEL_WIDTH = 64;

export function PreferredTimesCard({ form }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { value: slots, onChange } = useController({
    control: form.control,
    name: 'preferredSlots',
  }).field;
  const hasSideLabels = width / fontScale >= MIN_WIDTH_FOR_SIDE_LABELS;

  function renderCell(slot) {
    return (
      <SlotCell
        key={slot}
        slot={slot}
        checked={slots.includes(slot)}
        onPress={() => onChange(intersection(SLOTS, xor(slots, [slot])))}
      />
    );
  }

  return (
    <Card
      title={t('fields.preferredSlots')}
      action={
        slots.length > 0 && {
          label: t('patient.anyTime'),
          onPress: () => onChange([]),
        }
      }
    >
      <View style={styles.grid}>
        <View
          aria-hidden
          style={[styles.row, hasSideLabels && styles.indentedRow]}
        >
          {WEEKDAYS.map(weekday => (
            <Text
              key={weekday}
              variant="caption"
              color="secondaryText"
              align="center"
              style={styles.weekday}
            >
              {t(`weekdays.${weekday}`)}
            </Text>
          ))}
        </View>
        {TIMES_OF_DAY.map(timeOfDay => (
          <View key={timeOfDay} style={hasSideLabels && styles.row}>
            <Text
              variant="caption"
              color="secondaryText"
              style={hasSideLabels ? styles.sideLabel : styles.topLabel}
            >
              {t(`timesOfDay.${timeOfDay}`)}
            </Text>
            <View style={[styles.row, styles.cells]}>
              {WEEKDAYS.map(weekday =>
                renderCell(buildSlot(weekday, timeOfDay)),
              )}
            </View>
          </View>
        ))}
      </View>
      {slots.length === 0 && (
        <Text variant="caption" color="secondaryText">
          {t('patientForm.anyTimeHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginRight: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  indentedRow: { paddingLeft: SIDE_LABEL_WIDTH },
  cells: { flexGrow: 1 },
  weekday: { flex: 1 },
  sideLabel: { width: SIDE_LABEL_WIDTH },
  topLabel: { paddingTop: spacing.xs },
});
