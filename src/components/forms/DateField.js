import { isCalendarDate } from '@nextword/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useServices';
import { useCalendar } from '../../hooks/useSync';
import {
  formatDateInput,
  insertDateSeparators,
  parseDateInput,
} from '../../utils/dateInput';
import { InlineIconButton, TextField } from '../ui';

/** A date that is typed or picked. `value` is a calendar date, or the text if that is not one. */
export function DateField({
  label,
  value,
  onChange,
  onBlur,
  minimumDate,
  maximumDate,
  ...props
}) {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { DateTimePicker } = useDevice();
  const [typedText, setTypedText] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isTypedTextCurrent =
    typedText !== null && parseDateInput(typedText, today) === value;

  function handleChangeText(text) {
    const separatedText = insertDateSeparators(text);
    setTypedText(separatedText);
    onChange(parseDateInput(separatedText, today));
  }

  function handleBlur() {
    setTypedText(null);
    onBlur?.();
  }

  function handleConfirm(date) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <TextField
        label={label}
        value={isTypedTextCurrent ? typedText : formatDateInput(value)}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        placeholder={t('common.datePlaceholder')}
        inputMode="numeric"
        trailing={
          <InlineIconButton
            icon="calendar"
            label={t('common.pickDate', { label })}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={isCalendarDate(value) ? value : today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
