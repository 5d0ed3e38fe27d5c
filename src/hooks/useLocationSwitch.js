import { useAsyncAction } from './useAsyncAction';
import { useSync } from './useSync';

/** Returns `switchLocation(locationId)`, which stores the choice of the location switcher. */
export function useLocationSwitch() {
  const sync = useSync();
  const [switchLocation] = useAsyncAction(locationId =>
    sync.setPreference('locationId', locationId),
  );
  return switchLocation;
}
