export const GROUP_APPEARANCES = {
  overdue: { tone: 'error', icon: 'bell-alert-outline' },
  today: { tone: 'primary', icon: 'bell-outline' },
  upcoming: { tone: 'neutral', icon: 'bell-outline' },
};
