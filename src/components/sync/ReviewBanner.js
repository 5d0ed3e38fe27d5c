export function ReviewBanner() {
  return null;
}
