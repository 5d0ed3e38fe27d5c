import { z } from 'zod';
import { createRequiredTextSchema, emailSchema } from './fieldSchemas.js';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;

export const signInSchema = z.object({ email: emailSchema });

export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

export const newPracticeSchema = z.object({
  practiceName: createRequiredTextSchema('validation.practiceNameRequired'),
  locationName: createRequiredTextSchema('validation.locationNameRequired'),
  memberName: createRequiredTextSchema('validation.ownNameRequired'),
});
