import { createStore } from 'zustand/vanilla';

/**
 * Has the interface of src/device/notifications.js. Its store also holds the system's state: the
 * lists `scheduled`, `displayed` (now in the tray) and `displayLog` (every display so far).
 * `grantsPermission` is the user's answer to the permission dialog.
 */
export function createFakeNotifications({ grantsPermission = true } = {}) {
  const store = createStore(() => ({
    isPermissionGranted: false,
    isExactAlarmDenied: false,
    pressedPatientId: null,
    permissionRequestCount: 0,
    openedSettings: null,
    channels: [],
    scheduled: [],
    displayed: [],
    displayLog: [],
  }));

  function removeFromList(listName, id) {
    store.setState(state => ({
      [listName]: state[listName].filter(entry => entry.id !== id),
    }));
  }

  function appendToList(listName, notification) {
    store.setState(state => ({
      [listName]: [...state[listName], notification],
    }));
  }

  async function display(notification) {
    if (store.getState().isPermissionGranted) {
      removeFromList('displayed', notification.id);
      appendToList('displayed', notification);
      appendToList('displayLog', notification);
    }
  }

  return {
    store,
    display,
    async requestPermission() {
      store.setState(state => ({
        isPermissionGranted: grantsPermission,
        permissionRequestCount: state.permissionRequestCount + 1,
      }));
    },
    openSettings: async () =>
      store.setState({ openedSettings: 'notifications' }),
    openExactAlarmSettings: async () =>
      store.setState({ openedSettings: 'exactAlarms' }),
    createChannels: async channels => store.setState({ channels }),
    async schedule(notification) {
      removeFromList('scheduled', notification.id);
      appendToList('scheduled', notification);
    },
    getScheduledIds: async () => store.getState().scheduled.map(({ id }) => id),
    cancelScheduled: async id => removeFromList('scheduled', id),
    cancelDisplayed: async id => removeFromList('displayed', id),
    cancelAll: async () => store.setState({ scheduled: [], displayed: [] }),

    /** Does what the system's alarm service does at the time `now`. */
    fireDueTriggers(now) {
      for (const notification of store.getState().scheduled) {
        if (notification.dueAt <= now) {
          removeFromList('scheduled', notification.id);
          display(notification);
        }
      }
    },
    pressNotification({ id, patientId }) {
      removeFromList('displayed', id);
      store.setState({ pressedPatientId: patientId });
    },
  };
}
