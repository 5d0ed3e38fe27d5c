import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

// Notifee throws on a trigger timestamp that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

function buildNotifeeNotification({ id, kind, title, body, patientId }) {
  return {
    id,
    title,
    body,
    data: { patientId },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: kind },
  };
}

/**
 * Call this once, before the app is registered: Notifee needs its background handler that early.
 * A notification is `{ id, kind, title, body, patientId, dueAt }`, and `kind` is its channel id.
 */
export function createNotifications() {
  const store = createStore(() => ({
    // null until the system has answered.
    isPermissionGranted: null,
    isExactAlarmDenied: false,
    // Stays set until the app has opened the patient, which covers a cold start.
    pressedPatientId: null,
  }));

  function storeSettings({ authorizationStatus, android }) {
    store.setState({
      isPermissionGranted:
        authorizationStatus >= AuthorizationStatus.AUTHORIZED,
      isExactAlarmDenied: android.alarm === AndroidNotificationSetting.DISABLED,
    });
  }

  async function refreshSettings() {
    storeSettings(await notifee.getNotificationSettings());
  }

  function storePress({ notification }) {
    store.setState({ pressedPatientId: notification.data.patientId });
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      storePress(detail);
    }
  }

  function buildTrigger(dueAt) {
    // Android drops an exact trigger without an error while exact alarms are denied.
    const alarmType = store.getState().isExactAlarmDenied
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    return {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(dueAt, Date.now() + MIN_TRIGGER_DELAY_MS),
      alarmManager: { type: alarmType },
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(press => press && storePress(press));
  AppState.addEventListener(
    'change',
    status => status === 'active' && refreshSettings(),
  );
  refreshSettings();

  return {
    store,
    async requestPermission() {
      storeSettings(await notifee.requestPermission());
    },
    // Notifee's function does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    /** Creates or renames the Android channels, given as `{ id, name }`. */
    createChannels: channels =>
      notifee.createChannels(
        channels.map(channel => ({
          ...channel,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),
    display: notification =>
      notifee.displayNotification(buildNotifeeNotification(notification)),
    /** Replaces a scheduled notification that has the same id. */
    schedule: notification =>
      notifee.createTriggerNotification(
        buildNotifeeNotification(notification),
        buildTrigger(notification.dueAt),
      ),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    cancelDisplayed: id => notifee.cancelDisplayedNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
