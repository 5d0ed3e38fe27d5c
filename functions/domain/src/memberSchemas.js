import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { isAdmin } from './access.js';
import { ROLES } from './constants.js';
import { documentIdSchema, emailSchema } from './fieldSchemas.js';

/** locationIds is a custom claim, and Firebase limits the claims of a token to 1000 bytes. */
export const MAX_MEMBER_LOCATIONS = 30;

/** Returns the schema of `role`, `locationIds` and `otherFields`. An admin's list is always empty. */
export function createMemberAccessSchema(otherFields) {
  return z
    .object({
      ...otherFields,
      role: z.enum(ROLES),
      locationIds: z.array(documentIdSchema),
    })
    .refine(access => isAdmin(access) || access.locationIds.length > 0, {
      path: ['locationIds'],
      error: 'validation.locationsRequired',
    })
    .refine(
      access =>
        isAdmin(access) || access.locationIds.length <= MAX_MEMBER_LOCATIONS,
      { path: ['locationIds'], error: 'validation.tooManyLocations' },
    )
    .transform(access => ({
      ...access,
      locationIds: isAdmin(access) ? [] : uniq(access.locationIds).sort(),
    }));
}

export const memberAccessSchema = createMemberAccessSchema();
export const newInviteSchema = createMemberAccessSchema({ email: emailSchema });
