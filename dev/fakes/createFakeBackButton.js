/** Like Android's Back button, a press reaches only the latest listener. */
export function createFakeBackButton() {
  let listeners = [];
  return {
    subscribe(listener) {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter(other => other !== listener);
      };
    },
    press: () => listeners.at(-1)?.(),
  };
}
