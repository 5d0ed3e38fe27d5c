// Runs the adapter on Notifee's real JavaScript, with its validation. Only the native module is fake.
import { waitUntil } from '../support/waitUntil';

const NOTIFICATION = {
  id: 'reminder-1',
  kind: 'reminderDue',
  title: 'A reminder is due',
  body: 'Tap to open.',
  patientId: 'patient-1',
  dueAt: Date.parse('2099-01-01'),
};
const PRESS_DETAIL = { notification: { data: { patientId: 'patient-1' } } };

async function loadAdapter({
  platform = 'android',
  authorizationStatus = 1,
  alarm = 1,
  initialNotification = null,
} = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  const settings = { authorizationStatus, android: { alarm } };
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitialNotification: async () => initialNotification,
    getNotificationSettings: async () => settings,
    requestPermission: async () => ({ ...settings, authorizationStatus: 1 }),
    getTriggerNotificationIds: async () => ['reminder-1'],
    cancelAllNotifications: jest.fn(async () => {}),
    cancelDisplayedNotification: jest.fn(async () => {}),
    cancelTriggerNotification: jest.fn(async () => {}),
    createChannels: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    openNotificationSettings: jest.fn(async () => {}),
  };
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');

  const adapter =
    require('../../src/device/notifications').createNotifications();
  await waitUntil(() => adapter.store.getState().isPermissionGranted !== null);
  return {
    adapter,
    nativeModule,
    reactNative,
    settings,
    ...require('@notifee/react-native'),
  };
}

function getTrigger(nativeModule) {
  return nativeModule.createTriggerNotification.mock.lastCall[1];
}

test.each(['android', 'ios'])(
  'schedule creates a trigger at dueAt on %s',
  async platform => {
    const { adapter, nativeModule } = await loadAdapter({ platform });

    await adapter.schedule(NOTIFICATION);

    expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'reminder-1', data: { patientId: 'patient-1' } },
      { timestamp: NOTIFICATION.dueAt },
    ]);
  },
);

test('schedule moves a past dueAt, which Notifee rejects, into the future', async () => {
  const { adapter, nativeModule } = await loadAdapter();
  const startedAt = Date.now();

  await adapter.schedule({ ...NOTIFICATION, dueAt: 0 });

  expect(getTrigger(nativeModule).timestamp).toBeGreaterThan(startedAt);
});

test.each([
  ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'allowed', 1],
  ['SET_AND_ALLOW_WHILE_IDLE', 'denied', 0],
])(
  'schedule uses %s while exact alarms are %s',
  async (expectedType, description, alarm) => {
    const { adapter, nativeModule, AlarmType } = await loadAdapter({ alarm });

    await adapter.schedule(NOTIFICATION);

    expect(getTrigger(nativeModule).alarmManager).toEqual({
      type: AlarmType[expectedType],
    });
  },
);

test('getScheduledIds returns the ids of the triggers', async () => {
  const { adapter } = await loadAdapter();

  expect(await adapter.getScheduledIds()).toEqual(['reminder-1']);
});

test.each([
  ['cancelScheduled', 'cancelTriggerNotification'],
  ['cancelDisplayed', 'cancelDisplayedNotification'],
])('%s passes the id to %s', async (functionName, nativeFunctionName) => {
  const { adapter, nativeModule } = await loadAdapter({ platform: 'ios' });

  await adapter[functionName]('reminder-1');

  expect(nativeModule[nativeFunctionName]).toHaveBeenCalledWith('reminder-1');
});

test('cancelAll cancels scheduled and displayed notifications', async () => {
  const { adapter, nativeModule } = await loadAdapter();

  await adapter.cancelAll();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('display uses the channel of its kind, the small icon and a press action', async () => {
  const { adapter, nativeModule } = await loadAdapter();

  await adapter.createChannels([{ id: 'reminderDue', name: 'Due reminders' }]);
  await adapter.display(NOTIFICATION);

  expect(nativeModule.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'reminderDue' },
  ]);
  expect(
    nativeModule.displayNotification.mock.lastCall[0].android,
  ).toMatchObject({
    channelId: 'reminderDue',
    smallIcon: 'ic_notification',
    pressAction: { launchActivity: 'default' },
  });
});

test.each([
  ['android', 0],
  ['ios', -1],
])(
  'the permission on %s is missing until it is requested',
  async (platform, authorizationStatus) => {
    const { adapter } = await loadAdapter({ platform, authorizationStatus });
    expect(adapter.store.getState().isPermissionGranted).toBe(false);

    await adapter.requestPermission();

    expect(adapter.store.getState().isPermissionGranted).toBe(true);
  },
);

test('a denied request stores that the permission is missing', async () => {
  const { adapter, nativeModule, settings } = await loadAdapter();
  nativeModule.requestPermission = async () => ({
    ...settings,
    authorizationStatus: 0,
  });

  await adapter.requestPermission();

  expect(adapter.store.getState().isPermissionGranted).toBe(false);
});

test('the permission is read again on return to the foreground', async () => {
  const { adapter, reactNative, settings } = await loadAdapter();
  const [, handleAppState] =
    reactNative.AppState.addEventListener.mock.lastCall;

  settings.authorizationStatus = 0;
  await handleAppState('active');

  expect(adapter.store.getState().isPermissionGranted).toBe(false);
});

test('the press that launched the app is stored', async () => {
  const { adapter } = await loadAdapter({ initialNotification: PRESS_DETAIL });

  expect(adapter.store.getState().pressedPatientId).toBe('patient-1');
});

test.each([
  ['PRESS', 'patient-1'],
  ['DISMISSED', null],
])(
  'the foreground event %s sets pressedPatientId to %s',
  async (eventName, expected) => {
    const { adapter, reactNative, EventType } = await loadAdapter();

    reactNative.DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: EventType[eventName],
      detail: PRESS_DETAIL,
    });

    expect(adapter.store.getState().pressedPatientId).toBe(expected);
  },
);

test('a press in the background is stored', async () => {
  const { adapter, reactNative, EventType } = await loadAdapter();
  const [, createTask] =
    reactNative.AppRegistry.registerHeadlessTask.mock.lastCall;

  await createTask()({ type: EventType.PRESS, detail: PRESS_DETAIL });

  expect(adapter.store.getState().pressedPatientId).toBe('patient-1');
});

test('openSettings opens the notification settings on Android', async () => {
  const { adapter, nativeModule } = await loadAdapter();

  await adapter.openSettings();

  expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test('openSettings opens the app’s settings on iOS', async () => {
  const { adapter, reactNative } = await loadAdapter({ platform: 'ios' });

  await adapter.openSettings();

  expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('openExactAlarmSettings opens the alarm settings on Android', async () => {
  const { adapter, nativeModule } = await loadAdapter();

  await adapter.openExactAlarmSettings();

  expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});
