import { selectPreference } from '../store/practiceSelectors';
import { selectEventsById } from './eventSelectors';

// Android reports "denied" both before and after its dialog, so the app records the request.
const PREFERENCE_ID = 'wasNotificationPermissionRequested';

export function selectWasPermissionRequested(state) {
  return selectPreference(state, PREFERENCE_ID) === true;
}

/** The app asks once, as soon as there is something to notify the member of. */
export function selectShouldRequestPermission(state) {
  return (
    !selectWasPermissionRequested(state) && selectEventsById(state).size > 0
  );
}

/** Shows the system's permission dialog and resolves with whether the permission is granted. */
export async function requestPermission({ sync, notifications }) {
  await sync.setPreference(PREFERENCE_ID, true);
  await notifications.requestPermission();
  return notifications.store.getState().isPermissionGranted;
}
