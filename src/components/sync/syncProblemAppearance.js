export const SYNC_PROBLEM_APPEARANCE = {
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  storage: { icon: 'database-alert-outline', tone: 'error' },
  server: { icon: 'cloud-alert-outline', tone: 'warning' },
};
