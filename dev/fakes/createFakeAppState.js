import { createEmitter } from './createEmitter.js';

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setStatus: emit };
}
