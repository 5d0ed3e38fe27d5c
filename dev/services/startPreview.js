import { requireFreePorts } from './prerequisites.js';
import { startProcess } from './startProcess.js';

export async function startPreview(onStop) {
  await requireFreePorts(['preview']);
  return startProcess(
    {
      name: 'preview',
      command: 'node_modules/.bin/vite',
      args: ['--config', 'dev/preview/vite.config.js'],
      readyPattern: /ready in/,
    },
    onStop,
  );
}
