export function createFakeNotifications() {
  return { async cancelAll() {} };
}
