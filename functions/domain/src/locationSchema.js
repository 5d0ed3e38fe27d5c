import { z } from 'zod';
import { createRequiredTextSchema } from './fieldSchemas.js';
import { transliterateText } from './text.js';

export const locationNameSchema = createRequiredTextSchema(
  'validation.locationNameRequired',
);

/** Ignores case and accents. `otherLocations` includes archived ones, which can be restored. */
export function isLocationNameUnique(name, otherLocations) {
  return otherLocations.every(
    location => transliterateText(location.name) !== transliterateText(name),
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
