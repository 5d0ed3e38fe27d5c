import { CreatePracticeScreen } from './CreatePracticeScreen';

export const NO_PRACTICE_ROUTES = { CreatePractice: CreatePracticeScreen };

export const DISABLED_MEMBER_ROUTES = { ...NO_PRACTICE_ROUTES };

export const TEAM_ROUTES = {};
