/** "8 · 10%" */
export function formatShare(t, { count, percentage }) {
  return `${count} · ${t('common.percentage', { value: percentage })}`;
}

/** Returns a chart's text alternative. `keyPrefix` locates the names of the distribution's values. */
export function describeDistribution(t, distribution, keyPrefix) {
  return distribution
    .map(
      share => `${t(`${keyPrefix}.${share.value}`)}: ${formatShare(t, share)}`,
    )
    .join(', ');
}
