import { isAdmin } from '@nextword/domain/access';
import { documentIdSchema } from '@nextword/domain/fieldSchemas';
import { createMemberAccessSchema } from '@nextword/domain/memberSchemas';
import { readDocument } from '../common/documents.js';
import { createRejection } from '../common/errors.js';
import { requireActiveLocations } from '../locations/activeLocation.js';
import { requireNotLastAdmin } from './lastAdmin.js';
import { requireStatus, runMemberTransaction } from './memberTransaction.js';

const updateInputSchema = createMemberAccessSchema({
  memberId: documentIdSchema,
});

/** Sets the role and the locations of a member in any status. */
export function handleUpdateMember(context, input) {
  return runMemberTransaction(
    context,
    { input, schema: updateInputSchema, action: 'member_updated' },
    async ({ transaction, admin, member, reference, values }) => {
      const { role, locationIds } = values;
      if (!isAdmin(values)) {
        await requireNotLastAdmin(context, member, transaction);
      }
      await requireActiveLocations(context.db, admin, locationIds, transaction);
      transaction.update(reference, { role, locationIds });
    },
  );
}

export function handleDisableMember(context, input) {
  return runMemberTransaction(
    context,
    { input, action: 'member_disabled' },
    async ({ transaction, member, reference }) => {
      requireStatus(member, 'active');
      await requireNotLastAdmin(context, member, transaction);
      transaction.update(reference, { status: 'disabled', pushToken: null });
    },
  );
}

/** Someone who has joined another practice since they were disabled must accept a new invite. */
export function handleEnableMember(context, input) {
  return runMemberTransaction(
    context,
    { input, action: 'member_enabled' },
    async ({ transaction, member, reference }) => {
      requireStatus(member, 'disabled');
      const account = await readDocument(
        context.db.doc(`accounts/${member.authUserId}`),
        transaction,
      );
      if (account?.memberId !== member.id) {
        throw createRejection(
          'failed-precondition',
          'invite_required',
          `memberId ${member.id} is not the current membership of its account`,
        );
      }
      transaction.update(reference, { status: 'active' });
    },
  );
}
