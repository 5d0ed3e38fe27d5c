import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { HOST } from '../../dev/services/settings';

function trackSocket(sockets, socket) {
  sockets.add(socket);
  socket.on('error', () => socket.destroy());
  socket.on('close', () => sockets.delete(socket));
}

function destroySockets(sockets) {
  sockets.forEach(socket => socket.destroy());
}

/**
 * Forwards TCP connections to a local emulator, so that a test can cut one phone's network.
 * The emulator's side stays open until `close`: Firestore's emulator fails any client's commit
 * with CANCELLED if a listener of that document is disconnecting at the same moment.
 */
export async function startProxy(targetPort) {
  const phoneSockets = new Set();
  const emulatorSockets = new Set();
  let isReachable = true;
  let isStalled = false;

  function forwardData(source, destination) {
    source.on('data', chunk => {
      if (!isStalled && destination.writable) {
        destination.write(chunk);
      }
    });
  }

  const server = createServer({ noDelay: true }, phoneSocket => {
    trackSocket(phoneSockets, phoneSocket);
    if (!isReachable) {
      // Node 20's first fetch never settles if its socket closes before the request is written.
      phoneSocket.once('data', () => phoneSocket.destroy());
      return;
    }
    const emulatorSocket = connect({
      host: HOST,
      port: targetPort,
      noDelay: true,
    });
    trackSocket(emulatorSockets, emulatorSocket);
    forwardData(phoneSocket, emulatorSocket);
    forwardData(emulatorSocket, phoneSocket);
    emulatorSocket.on('close', () => phoneSocket.end());
  });
  await once(server.listen(0, HOST), 'listening');

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) {
      destroySockets(phoneSockets);
    }
  }

  /** A stalled proxy keeps its connections open and drops their data, so they cannot be resumed. */
  function setStalled(value) {
    isStalled = value;
    if (!isStalled) {
      destroySockets(phoneSockets);
    }
  }

  function close() {
    setReachable(false);
    destroySockets(emulatorSockets);
    server.close();
  }

  return { port: server.address().port, setReachable, setStalled, close };
}
