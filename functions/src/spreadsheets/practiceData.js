import { getCalendarDate } from '@nextword/domain/dates';
import {
  queryPractice,
  readDocument,
  readDocuments,
} from '../common/documents.js';

/** Returns `{ today, timeZone }` of a practice. */
export async function readCalendar({ db, now }, practiceId) {
  const { timeZone } = await readDocument(db.doc(`practices/${practiceId}`));
  return { today: getCalendarDate(now, timeZone), timeZone };
}

/** Returns a practice's patients in every state, with only the fields that a duplicate check needs. */
export function readPatientIdentities({ db }, practiceId) {
  return readDocuments(
    queryPractice(db, 'patients', practiceId).select(
      'lastName',
      'firstName',
      'birthDate',
      'importId',
    ),
  );
}

export async function readLocationNames({ db }, practiceId) {
  const locations = await readDocuments(
    queryPractice(db, 'locations', practiceId).select('name'),
  );
  return locations.map(location => location.name);
}
