import { z } from 'zod';
import { MAX_EXPIRY_WARN_DAYS } from './constants.js';
import {
  createIntegerSchema,
  createRequiredTextSchema,
} from './fieldSchemas.js';

export const ownNameSchema = z.object({
  name: createRequiredTextSchema('validation.ownNameRequired'),
});

export const expiryWindowSchema = z.object({
  expiryWarnDays: createIntegerSchema({
    min: 1,
    max: MAX_EXPIRY_WARN_DAYS,
    message: 'validation.expiryWarnDaysInvalid',
  }),
});
