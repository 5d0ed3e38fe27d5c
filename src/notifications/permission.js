import { selectPreference } from '../store/practiceSelectors';

// Android reports "denied" both before and after its dialog, so the app records the request.
const PREFERENCE_ID = 'wasNotificationPermissionRequested';

export function selectWasPermissionRequested(state) {
  return selectPreference(state, PREFERENCE_ID) === true;
}

/** Shows the system's permission dialog and resolves with whether the permission is granted. */
export async function requestPermission({ sync, notifications }) {
  await sync.setPreference(PREFERENCE_ID, true);
  await notifications.requestPermission();
  return notifications.store.getState().isPermissionGranted;
}
