import { isAdmin } from '@nextword/domain/access';
import { getCalendarDate } from '@nextword/domain/dates';
import { sortByName } from '@nextword/domain/text';
import { createSelector, lruMemoize } from 'reselect';

export const selectMembersById = state => state.tables.members;
export const selectMember = state => state.tables.members.get(state.memberId);
export const selectIsAdmin = state => isAdmin(selectMember(state));
export const selectPractice = state =>
  state.tables.practices.get(selectMember(state)?.practiceId);
export const selectPreference = (state, id) =>
  state.tables.preferences.get(id)?.value;

/** The signed-in screens render only while this is true. */
export function selectIsPracticeLoaded(state) {
  return Boolean(selectPractice(state)) && state.tables.locations.size > 0;
}

const selectTimeZone = state => selectPractice(state).timeZone;
const selectToday = state => getCalendarDate(state.now, selectTimeZone(state));

/** Returns the `calendar` parameter of the domain functions. */
export const selectCalendar = createSelector(
  [selectToday, selectTimeZone, state => selectPractice(state).expiryWarnDays],
  (today, timeZone, expiryWarnDays) => ({ today, timeZone, expiryWarnDays }),
  // The default cache would keep each day's calendar, and everything that is cached under it.
  { memoize: lruMemoize },
);

export const selectActiveMembers = createSelector(
  [selectMembersById],
  members =>
    sortByName(
      [...members.values()].filter(member => member.status === 'active'),
    ),
);
