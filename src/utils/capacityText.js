/** "2 free", "Full" or "1 over" */
export function formatFreeSlots(t, freeSlots) {
  return freeSlots < 0
    ? t('therapist.overCount', { count: -freeSlots })
    : t('therapist.freeCount', { count: freeSlots });
}
