import { AccountScreen } from './AccountScreen';
import { CreatePracticeScreen } from './CreatePracticeScreen';
import { DisabledMemberScreen } from './DisabledMemberScreen';
import { InvitesScreen } from './InvitesScreen';
import { LocationsScreen } from './LocationsScreen';
import { MemberFormScreen } from './MemberFormScreen';
import { StaffScreen } from './StaffScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

export const NO_PRACTICE_ROUTES = {
  Invites: InvitesScreen,
  CreatePractice: CreatePracticeScreen,
  Account: AccountScreen,
};

// A disabled member sees their invites below the notice that their access has ended.
export const DISABLED_MEMBER_ROUTES = {
  ...NO_PRACTICE_ROUTES,
  Invites: DisabledMemberScreen,
};

export const TEAM_ROUTES = {
  Staff: StaffScreen,
  MemberForm: MemberFormScreen,
  Locations: LocationsScreen,
  TimeZone: TimeZoneScreen,
};
