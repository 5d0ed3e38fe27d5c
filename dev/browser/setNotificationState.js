/** Changes the preview's fake notification system, as the phone's settings would. */
export function setNotificationState({ page }, state) {
  return page.evaluate(
    fields => window.previewDevice.notifications.store.setState(fields),
    state,
  );
}
