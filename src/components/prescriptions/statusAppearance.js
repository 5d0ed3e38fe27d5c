export const STATUS_APPEARANCES = {
  valid: { icon: 'file-document-outline', tone: 'primary' },
  expiring: { icon: 'file-clock-outline', tone: 'warning' },
  expired: { icon: 'file-alert-outline', tone: 'error' },
  started: { icon: 'file-check-outline', tone: 'success' },
  replaced: { icon: 'file-replace-outline', tone: 'neutral' },
};
