export function WaitEstimateCard() {
  return null;
}
