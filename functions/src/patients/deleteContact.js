import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { z } from 'zod';
import { requireActiveMember, requireDocument } from '../common/access.js';
import { createRejection, parseInput } from '../common/errors.js';
import { writeChildDeletion } from './writeChildDeletion.js';

const inputSchema = z.object({ contactId: documentIdSchema });

/** Only the contact's author can delete it, whatever the caller's role. */
export function handleDeleteContact(context, input) {
  return context.db.runTransaction(async transaction => {
    const member = await requireActiveMember(context, transaction);
    const { contactId } = parseInput(inputSchema, input);
    const contact = await requireDocument(
      member,
      context.db.doc(`contacts/${contactId}`),
      transaction,
    );
    if (contact.memberId !== member.id) {
      throw createRejection(
        'permission-denied',
        'permission_denied',
        `memberId ${member.id} is not the author of contactId ${contactId}`,
      );
    }
    writeChildDeletion(context, transaction, {
      member,
      collectionName: 'contacts',
      document: contact,
      action: 'contact_deleted',
    });
  });
}
