import { createEmitter } from './createEmitter.js';

export function createFakeConnectivity() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}
