import { useTranslation } from 'react-i18next';
import {
  ALL_LOCATIONS,
  selectActiveLocations,
} from '../store/locationSelectors';
import { selectIsAdmin } from '../store/practiceSelectors';
import { useSelector } from './useSync';

/** Returns `{ value, label }` for each of the member's locations, and "All" for an admin. */
export function useLocationOptions({ includeAll = true } = {}) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  const options = useSelector(selectActiveLocations).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const hasAllOption = includeAll && isAdmin && options.length > 1;
  return hasAllOption
    ? [{ value: ALL_LOCATIONS, label: t('common.allLocations') }, ...options]
    : options;
}
