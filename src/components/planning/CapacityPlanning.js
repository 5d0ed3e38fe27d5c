import { useSelector } from '../../hooks/useSync';
import {
  ALL_LOCATIONS,
  selectActiveLocations,
} from '../../store/locationSelectors';
import { LocationCapacity } from './LocationCapacity';

/** Locations are never summed: a free slot at one is of no use to a patient waiting at another. */
export function CapacityPlanning({ locationId }) {
  return useSelector(selectActiveLocations)
    .filter(({ id }) => locationId === ALL_LOCATIONS || id === locationId)
    .map(location => (
      <LocationCapacity key={location.id} location={location} />
    ));
}
