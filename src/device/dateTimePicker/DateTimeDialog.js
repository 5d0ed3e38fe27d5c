import { redactError } from '@nextword/domain/redactError';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { buildPickerProps, formatPickerValue } from './pickerValues';

export function DateTimeDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  // New callbacks must not open the dialog again, which would reset the user's selection.
  const handleValueChange = useEffectEvent(date =>
    onConfirm(formatPickerValue(mode, date)),
  );
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...buildPickerProps({ mode, value, minimumDate, maximumDate }),
      is24Hour: true,
      onValueChange: (event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError(error) {
        console.warn(`Opening the ${mode} picker failed`, redactError(error));
        handleDismiss();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, minimumDate, maximumDate]);

  return null;
}
