import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST, PORTS } from './settings.js';

/** A problem that the developer can fix. Its message is printed without a stack trace. */
export class SetupError extends Error {}

export function requireCommand(command, installHint) {
  if (!which.sync(command, { nothrow: true })) {
    throw new SetupError(
      `Command "${command}" was not found on PATH. ${installHint}`,
    );
  }
}

export async function requireFreePorts(serviceNames) {
  for (const serviceName of serviceNames) {
    const server = createServer().listen(PORTS[serviceName], HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(
        `Port ${PORTS[serviceName]} (${serviceName}) is in use. Stop the process that uses it, or set PORT_OFFSET.`,
      );
    }
    await once(server.close(), 'close');
  }
}
