import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireDocument } from '../common/access.js';
import { parseInput } from '../common/errors.js';

const inputSchema = z.object({ patientId: documentIdSchema });

/** Returns the patient that `input.patientId` names. `transaction` is optional. */
export function requirePatient(db, member, input, transaction) {
  const { patientId } = parseInput(inputSchema, input);
  return requireDocument(member, db.doc(`patients/${patientId}`), transaction);
}
