import { timeZoneSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireAdmin } from '../common/access.js';
import { parseInput } from '../common/errors.js';

const inputSchema = z.object({ timeZone: timeZoneSchema });

/** Sets the time zone that all locations of the caller's practice share. */
export async function handleSetTimeZone(context, input) {
  const { practiceId } = await requireAdmin(context);
  const { timeZone } = parseInput(inputSchema, input);
  await context.db.doc(`practices/${practiceId}`).update({ timeZone });
}
