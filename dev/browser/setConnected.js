/** Changes what the preview's connectivity adapter reports. The browser stays online. */
export function setConnected({ page }, isConnected) {
  return page.evaluate(
    value => window.previewDevice.connectivity.setConnected(value),
    isConnected,
  );
}
