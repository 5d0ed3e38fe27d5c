import { createEmitter } from './createEmitter.js';

export function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const links = {
    initialUrl: null,
    openedUrls: [],
    getInitialUrl: async () => links.initialUrl,
    subscribe,
    receiveUrl: emit,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
  };
  return links;
}
