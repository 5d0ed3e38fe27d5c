export function PrescriptionsCard() {
  return null;
}
