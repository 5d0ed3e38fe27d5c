import { Platform } from 'react-native';
import { DateTimeDialog } from './DateTimeDialog';
import { DateTimeSheet } from './DateTimeSheet';

/**
 * The platform's picker, open for as long as it is rendered. `value` and the argument of
 * `onConfirm` are YYYY-MM-DD for the `mode` 'date', and HH:mm for 'time'.
 */
export const DateTimePicker = Platform.select({
  android: DateTimeDialog,
  ios: DateTimeSheet,
});
