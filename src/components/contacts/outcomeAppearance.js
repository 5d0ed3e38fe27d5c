export const OUTCOME_APPEARANCES = {
  reached: { icon: 'phone-check-outline', tone: 'success' },
  not_reached: { icon: 'phone-missed-outline', tone: 'warning' },
  left_message: { icon: 'voicemail', tone: 'neutral' },
  declined: { icon: 'close-circle-outline', tone: 'error' },
};
