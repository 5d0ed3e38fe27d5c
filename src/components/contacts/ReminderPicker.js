import {
  buildReminderAt,
  DEFAULT_REMINDER_TIME,
  getPresetDate,
  REMINDER_PRESETS,
  splitReminderAt,
} from '@nextword/domain/reminders';
import max from 'lodash/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDevice } from '../../hooks/useServices';
import { useCalendar } from '../../hooks/useSync';
import { Button, ChipGroup, Column, Row } from '../ui';

const CHOICES = ['none', ...REMINDER_PRESETS, 'custom'];

/** `value` is a timestamp, or null for no reminder. */
export function ReminderPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { today, timeZone } = useCalendar();
  const { formatWithPattern } = useDateFormatter();
  // The pickers to show, in order. Each mode is also a key of `parts`.
  const [[pickerMode, ...nextPickerModes], setPickerModes] = useState([]);

  const hasReminder = value !== null;
  const parts = hasReminder
    ? splitReminderAt(value, timeZone)
    : { date: today, time: DEFAULT_REMINDER_TIME };
  const preset = REMINDER_PRESETS.find(
    name => getPresetDate(name, today) === parts.date,
  );
  const dateText = formatWithPattern(parts.date, 'reminderPicker.datePattern');

  function changeDate(date) {
    const currentTime = splitReminderAt(Date.now(), timeZone).time;
    const time = date === today ? max([parts.time, currentTime]) : parts.time;
    onChange(buildReminderAt({ date, time }, timeZone));
  }

  function selectChoice(choice) {
    if (choice === 'none') {
      onChange(null);
    } else if (choice === 'custom') {
      setPickerModes(['date', 'time']);
    } else {
      changeDate(getPresetDate(choice, today));
    }
  }

  function confirmPicker(pickedValue) {
    if (pickerMode === 'date') {
      changeDate(pickedValue);
    } else {
      onChange(buildReminderAt({ ...parts, time: pickedValue }, timeZone));
    }
    setPickerModes(nextPickerModes);
  }

  return (
    <Column gap="md">
      <ChipGroup
        options={CHOICES.map(choice => ({
          value: choice,
          label: t(`reminderPicker.choices.${choice}`),
        }))}
        value={hasReminder ? (preset ?? 'custom') : 'none'}
        onChange={selectChoice}
      />
      {hasReminder && (
        <Row wrap>
          <Button
            compact
            fill
            variant="tonal"
            icon="calendar"
            label={dateText}
            aria-label={`${t('reminderPicker.date')}: ${dateText}`}
            onPress={() => setPickerModes(['date'])}
          />
          <Button
            compact
            fill
            variant="tonal"
            icon="clock-outline"
            label={parts.time}
            aria-label={`${t('reminderPicker.time')}: ${parts.time}`}
            onPress={() => setPickerModes(['time'])}
          />
        </Row>
      )}
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          title={t(`reminderPicker.${pickerMode}`)}
          value={parts[pickerMode]}
          minimumDate={pickerMode === 'date' ? today : undefined}
          onConfirm={confirmPicker}
          onCancel={() => setPickerModes([])}
        />
      )}
    </Column>
  );
}
