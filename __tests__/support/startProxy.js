import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { HOST } from '../../dev/services/settings';

const HTTP2_PREFACE = 'PRI * HTTP/2.0';

/**
 * Forwards TCP connections to a local emulator, so that a test can cut one phone's network.
 * gRPC connections go to `grpcPort`, and all others to `httpPort`.
 */
export async function startProxy({ httpPort, grpcPort }) {
  const phoneSockets = new Set();
  let isReachable = true;
  let isStalled = false;

  function forwardChunk(destination, chunk) {
    if (!isStalled && destination.writable) {
      destination.write(chunk);
    }
  }

  function connectToTarget(phoneSocket, firstChunk) {
    const port = firstChunk.includes(HTTP2_PREFACE) ? grpcPort : httpPort;
    const targetSocket = connect({ host: HOST, port, noDelay: true });
    forwardChunk(targetSocket, firstChunk);
    phoneSocket.on('data', chunk => forwardChunk(targetSocket, chunk));
    phoneSocket.on('close', () => targetSocket.destroy());
    targetSocket.on('data', chunk => forwardChunk(phoneSocket, chunk));
    targetSocket.on('error', () => phoneSocket.destroy());
    targetSocket.on('close', () => phoneSocket.end());
  }

  const server = createServer({ noDelay: true }, phoneSocket => {
    phoneSockets.add(phoneSocket);
    phoneSocket.on('error', () => phoneSocket.destroy());
    phoneSocket.on('close', () => phoneSockets.delete(phoneSocket));
    // Node 20's first fetch hangs if its socket closes before the request is written.
    phoneSocket.once('data', chunk =>
      isReachable ? connectToTarget(phoneSocket, chunk) : phoneSocket.destroy(),
    );
  });
  await once(server.listen(0, HOST), 'listening');

  function destroyConnections() {
    phoneSockets.forEach(socket => socket.destroy());
  }

  function setReachable(value) {
    isReachable = value;
    if (!isReachable) {
      destroyConnections();
    }
  }

  /** A stalled proxy keeps its connections open and drops their data, so they cannot be resumed. */
  function setStalled(value) {
    isStalled = value;
    if (!isStalled) {
      destroyConnections();
    }
  }

  function close() {
    setReachable(false);
    server.close();
  }

  return { port: server.address().port, setReachable, setStalled, close };
}
