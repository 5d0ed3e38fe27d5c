import { HOST, PORTS } from './settings.js';
import { startProcess } from './startProcess.js';

export function startMetro(onStop) {
  return startProcess(
    {
      name: 'metro',
      command: 'node_modules/.bin/react-native',
      args: [
        'start',
        '--no-interactive',
        `--host=${HOST}`,
        `--port=${PORTS.metro}`,
      ],
      readyPattern: /Dev server ready/,
    },
    onStop,
  );
}
