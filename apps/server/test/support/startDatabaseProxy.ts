import { connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';
import { onTestFinished } from 'vitest';
import { buildClientConfig } from '../../src/database/createPool';
import { listenOnLoopback } from './listenOnLoopback';

/** `reset` ends every connection, as a stopped server does. `hang` discards all bytes, as a lost route does. */
type ProxyMode = 'forward' | 'reset' | 'hang';

function connectToDatabase(databaseUrl: string): Socket {
  const { host, port } = new Client(buildClientConfig(databaseUrl));
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** Starts a loopback proxy for the current test, which can then cut off PostgreSQL without stopping it. */
export async function startDatabaseProxy(databaseUrl: string) {
  let mode: ProxyMode = 'forward';
  let connectionCount = 0;
  const sockets = new Set<Socket>();

  function forwardBytes(source: Socket, target: Socket): void {
    sockets.add(source);
    source.on('data', (bytes) => {
      if (mode === 'forward') target.write(bytes);
    });
    source.on('error', () => target.destroy());
    source.on('close', () => target.destroy());
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    if (mode === 'reset') for (const socket of sockets) socket.destroy();
  }

  const server = createServer((clientSocket) => {
    connectionCount += 1;
    if (mode === 'reset') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connectToDatabase(databaseUrl);
    forwardBytes(clientSocket, databaseSocket);
    forwardBytes(databaseSocket, clientSocket);
  });
  onTestFinished(() => {
    setMode('reset');
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return { url: url.href, setMode, getConnectionCount: () => connectionCount };
}
