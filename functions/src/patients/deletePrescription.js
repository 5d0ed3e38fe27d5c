import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireActiveMember, requireDocument } from '../common/access.js';
import { parseInput } from '../common/errors.js';
import { writeChildDeletion } from './writeChildDeletion.js';

const inputSchema = z.object({ prescriptionId: documentIdSchema });

/** Any active member of the prescription's location can delete it. */
export function handleDeletePrescription(context, input) {
  return context.db.runTransaction(async transaction => {
    const member = await requireActiveMember(context, transaction);
    const { prescriptionId } = parseInput(inputSchema, input);
    const prescription = await requireDocument(
      member,
      context.db.doc(`prescriptions/${prescriptionId}`),
      transaction,
    );
    writeChildDeletion(context, transaction, {
      member,
      collectionName: 'prescriptions',
      document: prescription,
      action: 'prescription_deleted',
    });
  });
}
