import { HOST, PORTS } from './settings.js';

async function sendHubCommand(command) {
  const response = await fetch(
    `http://${HOST}:${PORTS.hub}/functions/${command}`,
    { method: 'PUT' },
  );
  if (!response.ok) {
    throw new Error(
      `Emulator hub command ${command} failed with status ${response.status}`,
    );
  }
}

/** Runs `callback` while the emulator fires no Firestore triggers, for any client. */
export async function runWithoutTriggers(callback) {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await callback();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
