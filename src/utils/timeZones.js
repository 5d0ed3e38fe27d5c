import { foldText } from '@nextword/domain/text';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone';

// moment.tz.names() would add obsolete aliases such as GB-Eire.
const getCountryTimeZones = once(() =>
  moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country)),
);

export function formatTimeZone(timeZone) {
  return timeZone.replace(/_/g, ' ');
}

/** Returns the time zones that match `query`: the current one first, then the European ones. */
export function searchTimeZones(query, currentTimeZone) {
  const foldedQuery = foldText(formatTimeZone(query.trim()));
  const matches = uniq([currentTimeZone, ...getCountryTimeZones()]).filter(
    timeZone => foldText(formatTimeZone(timeZone)).includes(foldedQuery),
  );
  return sortBy(matches, [
    timeZone => timeZone !== currentTimeZone,
    timeZone => !timeZone.startsWith('Europe/'),
    timeZone => timeZone,
  ]);
}
