import { z } from 'zod';
import { DIAGNOSIS_GROUPS, MAX_WEEKLY_SLOTS } from './constants.js';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  documentIdSchema,
  locationIdSchema,
} from './fieldSchemas.js';

export const therapistSchema = z.object({
  name: createRequiredTextSchema('validation.nameRequired'),
  weeklySlots: createIntegerSchema({
    min: 0,
    max: MAX_WEEKLY_SLOTS,
    message: 'validation.weeklySlotsInvalid',
  }),
  locationId: locationIdSchema,
  specialties: z.array(z.enum(DIAGNOSIS_GROUPS)),
  memberId: documentIdSchema.nullable(),
  active: z.boolean(),
});
