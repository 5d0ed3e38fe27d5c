import { buildDemoPractice } from '../seed/buildDemoPractice.js';
import { generateId } from '../seed/documentBuilders.js';
import { writeDocuments } from '../seed/writeDocuments.js';

/**
 * Seeds a new copy of the demo practice, signs in with `role` and returns the practice's documents.
 * `editDocuments` can change them before they are written.
 */
export async function signInToDemoPractice(
  preview,
  { role = 'admin', editDocuments } = {},
) {
  const domain = `praxis-${generateId().slice(0, 6)}.test`;
  const logins = {
    admin: `anna.roth@${domain}`,
    staff: `tim.berger@${domain}`,
  };
  const documents = buildDemoPractice({ logins, language: preview.language });
  editDocuments?.(documents);
  await writeDocuments(documents);
  await preview.signIn(logins[role]);
  await preview.waitForText(preview.t('dashboard.utilisation'));
  return documents;
}
