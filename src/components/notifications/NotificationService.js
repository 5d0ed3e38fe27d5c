export function NotificationService() {
  return null;
}
