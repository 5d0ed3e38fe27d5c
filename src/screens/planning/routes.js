import { FillSlotScreen } from './FillSlotScreen';

export const PLANNING_ROUTES = { FillSlot: FillSlotScreen };
