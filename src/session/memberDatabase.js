// The phone has one encrypted database. Secure storage holds its key and the member it belongs to.
import { readSecureRecord, writeSecureRecord } from './secureRecords';

const DATABASE_RECORD_KEY = 'database';
const ENCRYPTION_KEY_BYTES = 32;

function generateEncryptionKey() {
  const bytes = globalThis.crypto.getRandomValues(
    new Uint8Array(ENCRYPTION_KEY_BYTES),
  );
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export async function deleteMemberDatabase({ secureStorage, database }) {
  await secureStorage.removeItem(DATABASE_RECORD_KEY);
  await database.delete();
}

/** Opens the member's database, replacing another member's. A failed keychain read rejects. */
export async function openMemberDatabase(device, memberId) {
  let record = await readSecureRecord(
    device.secureStorage,
    DATABASE_RECORD_KEY,
  );
  if (record?.memberId !== memberId) {
    await deleteMemberDatabase(device);
    record = { memberId, encryptionKey: generateEncryptionKey() };
    await writeSecureRecord(device.secureStorage, DATABASE_RECORD_KEY, record);
  }
  return device.database.open(record.encryptionKey);
}
