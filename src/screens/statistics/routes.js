import { StatisticsScreen } from './StatisticsScreen';

export const STATISTICS_ROUTES = { Statistics: StatisticsScreen };
