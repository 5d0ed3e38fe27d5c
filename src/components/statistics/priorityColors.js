export const PRIORITY_COLORS = {
  urgent: 'error',
  high: 'chartAmber',
  normal: 'chartTeal',
};
