export function FreeSlotsCard() {
  return null;
}
