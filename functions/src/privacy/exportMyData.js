import { hasLocationAccess } from '@nextword/domain/access';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import { requireAccount } from '../auth/accounts.js';
import { requireActiveMember } from '../common/access.js';
import { saveAuditEntry } from '../common/audit.js';
import {
  queryMemberRecords,
  readDocuments,
  readPractice,
} from '../common/documents.js';
import {
  buildFieldSheet,
  buildTableSheet,
  createFormatter,
  readNames,
  writeExportFile,
} from './dataExport.js';

// The member can take this file out of the practice, so a patient appears only as an id.
const ACTIVITY_COLUMNS = { at: 'dateTime', action: 'text', patientId: 'text' };
const CONTACT_COLUMNS = {
  at: 'dateTime',
  channel: 'text',
  reminderAt: 'dateTime',
  patientId: 'text',
};

function buildAccountSheet(
  { labels, formatTimestamp },
  { member, account, practice, locationNames, therapists },
) {
  return buildFieldSheet(labels, 'account', {
    name: member.name,
    email: member.email,
    practiceName: practice.name,
    role: labels.roles[member.role],
    locationNames: [...locationNames]
      .filter(([id]) => hasLocationAccess(member, id))
      .map(([, name]) => name)
      .sort()
      .join(', '),
    therapistName: therapists.map(({ name }) => name).join(', '),
    invitedAt: formatTimestamp(member.invitedAt),
    createdAt: formatTimestamp(account.createdAt),
    accountId: account.id,
    memberId: member.id,
  });
}

function buildSettingsSheet({ labels, formatBoolean }, member) {
  return buildFieldSheet(labels, 'settings', {
    language: labels.languageName,
    ...mapValues(member.notificationSettings, formatBoolean),
    hasPushToken: formatBoolean(member.pushToken !== null),
  });
}

function buildActivitySheet({ labels, formatAction }, auditEntries) {
  const records = sortBy(auditEntries, 'at').map(entry => ({
    ...entry,
    action: formatAction(entry.action),
  }));
  return buildTableSheet(labels, 'activity', ACTIVITY_COLUMNS, records);
}

function buildContactsSheet({ labels }, contacts) {
  const records = sortBy(contacts, 'at').map(contact => ({
    ...contact,
    channel: labels.contactChannels[contact.channel],
  }));
  return buildTableSheet(labels, 'contacts', CONTACT_COLUMNS, records);
}

/** Returns a workbook with the caller's account, settings and own activity. */
export async function handleExportMyData(context) {
  const { db, now } = context;
  const member = await requireActiveMember(context);
  const [account, practice, locationNames] = await Promise.all([
    requireAccount(context),
    readPractice(db, member.practiceId),
    readNames(db, 'locations', member.practiceId),
  ]);
  const [therapists, auditEntries, contacts] = await Promise.all(
    ['therapists', 'audit', 'contacts'].map(collectionName =>
      readDocuments(queryMemberRecords(db, collectionName, member)),
    ),
  );

  const formatter = createFormatter(member, practice);
  const sheets = [
    buildAccountSheet(formatter, {
      member,
      account,
      practice,
      locationNames,
      therapists,
    }),
    buildSettingsSheet(formatter, member),
    buildActivitySheet(formatter, auditEntries),
    buildContactsSheet(formatter, contacts),
  ];
  const file = await writeExportFile(formatter, 'accountExport', sheets, now);
  await saveAuditEntry(context, {
    member,
    action: 'account_exported',
    entityId: member.id,
  });
  return file;
}
