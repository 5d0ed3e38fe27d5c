/** Joins the parts of a subtitle, leaving out the empty ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
