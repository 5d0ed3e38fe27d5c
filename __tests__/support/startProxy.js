import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { HOST } from '../../dev/services/settings';

/** Forwards TCP connections to a local emulator, so that a test can cut one phone's network. */
export async function startProxy(targetPort) {
  const sockets = new Set();
  let isReachable = true;

  const server = createServer({ noDelay: true }, socket => {
    if (!isReachable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(
      socket,
      connect({ host: HOST, port: targetPort, noDelay: true }),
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

  function close() {
    setReachable(false);
    server.close();
  }

  return { port: server.address().port, setReachable, close };
}
