import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { HOST } from '../../dev/services/settings';

/** Forwards TCP connections to a local emulator, so that a test can cut one phone's network. */
export async function startProxy(targetPort) {
  const sockets = new Set();
  let isReachable = true;
  let isStalled = false;

  function createStallFilter() {
    return new Transform({
      transform: (chunk, encoding, done) =>
        done(null, isStalled ? undefined : chunk),
    });
  }

  const server = createServer({ noDelay: true }, socket => {
    if (!isReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(
      socket,
      createStallFilter(),
      connect({ host: HOST, port: targetPort, noDelay: true }),
      createStallFilter(),
      socket,
      () => sockets.delete(socket),
    );
  });
  await once(server.listen(0, HOST), 'listening');

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  /** A stalled proxy keeps its connections open and drops their data, so they cannot be resumed. */
  function setStalled(value) {
    isStalled = value;
    if (!isStalled) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  function close() {
    setReachable(false);
    server.close();
  }

  return { port: server.address().port, setReachable, setStalled, close };
}
