import { ReviewChangesScreen } from './ReviewChangesScreen';

export const SYNC_ROUTES = { ReviewChanges: ReviewChangesScreen };
