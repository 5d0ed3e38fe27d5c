import { z } from 'zod';
import { createRequiredTextSchema } from './fieldSchemas.js';
import { getLocationKey } from './importMapping.js';

export const locationNameSchema = createRequiredTextSchema(
  'validation.locationNameRequired',
);

/**
 * Compares names as the import does, so that a name in a file matches at most one location.
 * `otherLocations` includes archived ones, which can be restored.
 */
export function isLocationNameUnique(name, otherLocations) {
  return otherLocations.every(
    location => getLocationKey(location.name) !== getLocationKey(name),
  );
}

export function createLocationSchema(otherLocations) {
  return z.object({
    name: locationNameSchema.refine(
      name => isLocationNameUnique(name, otherLocations),
      'errors.location_name_taken',
    ),
  });
}
