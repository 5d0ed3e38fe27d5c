import {
  DEFAULT_EXPIRY_WARN_DAYS,
  DEFAULT_NOTIFICATION_SETTINGS,
  DEFAULT_RETENTION_MONTHS,
} from '@nextword/domain/constants';
import { languageSchema, timeZoneSchema } from '@nextword/domain/fieldSchemas';
import { newPracticeSchema } from '@nextword/domain/signInSchemas';
import { requireSignedIn } from '../common/access.js';
import { serializeDocument } from '../common/documents.js';
import { parseInput } from '../common/errors.js';
import { requireAccount, requireNoActiveMembership } from './accounts.js';
import { issueCredentials } from './credentials.js';

const inputSchema = newPracticeSchema.extend({
  language: languageSchema,
  timeZone: timeZoneSchema,
});

/** Creates a practice with its first location, and makes the caller its admin. */
export async function handleCreatePractice(context, input) {
  const { db, now } = context;
  requireSignedIn(context);
  const { practiceName, locationName, memberName, language, timeZone } =
    parseInput(inputSchema, input);
  const practiceReference = db.collection('practices').doc();
  const memberReference = db.collection('members').doc();
  const practiceId = practiceReference.id;

  const updatedAccount = await db.runTransaction(async transaction => {
    const account = await requireAccount(context, transaction);
    await requireNoActiveMembership(context, account, transaction);
    transaction.create(
      practiceReference,
      serializeDocument({
        name: practiceName,
        createdAt: now,
        timeZone,
        expiryWarnDays: DEFAULT_EXPIRY_WARN_DAYS,
        retentionMonths: DEFAULT_RETENTION_MONTHS,
      }),
    );
    transaction.create(db.collection('locations').doc(), {
      practiceId,
      name: locationName,
      archived: false,
    });
    transaction.create(
      memberReference,
      serializeDocument({
        practiceId,
        authUserId: account.id,
        email: account.email,
        name: memberName,
        role: 'admin',
        locationIds: [],
        status: 'active',
        invitedAt: now,
        language,
        notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
        pushToken: null,
      }),
    );
    transaction.update(db.doc(`accounts/${account.id}`), {
      memberId: memberReference.id,
    });
    return { ...account, memberId: memberReference.id };
  });
  return issueCredentials(context, updatedAccount);
}
