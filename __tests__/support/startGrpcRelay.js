// When a client cancels a listen stream, the Firestore emulator can fail any other client's
// concurrent commit with CANCELLED. This relay ends such a stream normally instead.
import { once } from 'node:events';
import { connect, constants, createServer } from 'node:http2';
import { HOST, PORTS } from '../../dev/services/settings';

const RESPONSE_WITHOUT_BODY =
  constants.NGHTTP2_FLAG_END_HEADERS + constants.NGHTTP2_FLAG_END_STREAM;

function forwardRequest(clientStream, emulatorStream) {
  clientStream.on(
    'data',
    chunk => emulatorStream.writable && emulatorStream.write(chunk),
  );
  for (const eventName of ['end', 'error', 'close']) {
    clientStream.on(eventName, () => emulatorStream.end());
  }
}

function forwardResponse(emulatorStream, clientStream) {
  let trailers = {};
  emulatorStream.on('response', (headers, flags) => {
    const endStream = flags === RESPONSE_WITHOUT_BODY;
    if (clientStream.writable) {
      clientStream.respond(headers, { endStream, waitForTrailers: !endStream });
    }
  });
  emulatorStream.on(
    'data',
    chunk => clientStream.writable && clientStream.write(chunk),
  );
  emulatorStream.on('trailers', headers => {
    trailers = headers;
  });
  emulatorStream.on('end', () => clientStream.end());
  emulatorStream.on('error', () => clientStream.destroy());
  clientStream.on('wantTrailers', () => clientStream.sendTrailers(trailers));
}

export async function startGrpcRelay() {
  const server = createServer();
  server.on('session', clientSession => {
    const emulatorSession = connect(`http://${HOST}:${PORTS.firestore}`);
    emulatorSession.on('error', () => clientSession.destroy());
    clientSession.on('close', () => emulatorSession.close());
    clientSession.on('stream', (clientStream, headers) => {
      const emulatorStream = emulatorSession.request(headers);
      forwardRequest(clientStream, emulatorStream);
      forwardResponse(emulatorStream, clientStream);
    });
  });
  await once(server.listen(0, HOST), 'listening');
  return { port: server.address().port, close: () => server.close() };
}
