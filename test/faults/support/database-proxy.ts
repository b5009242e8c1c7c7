import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;
// The wire protocol ends a statement's text with a NUL byte.
const COMMIT_STATEMENT = 'commit\0';

/** Starts a TCP proxy for the test database on a free loopback port. The connection must not use TLS. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const clientSockets = new Set();
  let isAvailable = true;
  let interception = null;

  function forwardConnection(client) {
    const database = connect({ host: hostname, port: port || DEFAULT_POSTGRES_PORT, noDelay: true });
    for (const [socket, peer] of [
      [client, database],
      [database, client],
    ]) {
      socket.on('error', () => peer.destroy()).on('close', () => peer.destroy());
    }
    clientSockets.add(client);
    client.on('close', () => clientSockets.delete(client));

    let hasSentMarker = false;
    database.pipe(client);
    client.on('data', (chunk) => {
      hasSentMarker = interception !== null && (hasSentMarker || chunk.includes(interception.marker));
      if (hasSentMarker && chunk.includes(COMMIT_STATEMENT)) suspendCommit(database, chunk);
      else database.write(chunk);
    });
  }

  function suspendCommit(database, commitChunk) {
    const { phase, resolve } = interception;
    interception = null;
    if (phase === 'before') return resolve();

    database.unpipe().once('data', resolve).resume();
    database.write(commitChunk);
  }

  function cutConnections() {
    isAvailable = false;
    for (const client of clientSockets) client.resetAndDestroy();
  }

  const server = createServer({ noDelay: true }, (client) =>
    isAvailable ? forwardConnection(client) : client.destroy(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  return {
    databaseUrl: proxyUrl.href,
    /** Resets every connection, and refuses new ones until `acceptConnections`. */
    cutConnections,
    acceptConnections() {
      isAvailable = true;
    },
    /**
     * Resolves when the transaction that sends the text `marker` commits, and leaves that commit unanswered.
     * With `phase` "before", PostgreSQL never receives the commit. With "after", it has executed it.
     */
    interceptCommit(marker, phase) {
      return new Promise((resolve) => {
        interception = { marker, phase, resolve };
      });
    },
    stop() {
      cutConnections();
      server.close();
    },
  };
}
