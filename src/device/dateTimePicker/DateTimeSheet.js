import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/ui';
import { useColors } from '../../theme';
import { buildPickerProps, formatPickerValue } from './pickerValues';

const DISPLAY_STYLES = { date: 'inline', time: 'spinner' };

export function DateTimeSheet({ title, onConfirm, onCancel, ...props }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { mode, value, ...dateLimits } = buildPickerProps(props);
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
        />
      }
      onClose={onCancel}
    >
      <NativeDateTimePicker
        {...dateLimits}
        mode={mode}
        value={selectedDate}
        display={DISPLAY_STYLES[mode]}
        accentColor={colors.primary}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
