import { Buffer } from 'buffer';
import TcpSocket from 'react-native-tcp-socket';

import type { LoopbackSockets, TcpConnection, TcpServer, TcpServerOptions } from '../network';
import { mapErrors, type ErrorClassifier } from './mapErrors';

// The library listens on every interface unless it is given a host.
const loopbackHost = '127.0.0.1';

const classifyListenError: ErrorClassifier = ({ message }) =>
  /EADDRINUSE|already in use/.test(message) ? 'portInUse' : 'unknown';

export const loopbackSockets: LoopbackSockets = {
  startServer: (options) => mapErrors(() => startServer(options), classifyListenError),
};

async function startServer(options: TcpServerOptions): Promise<TcpServer> {
  const sockets = new Set<TcpSocket.Socket>();
  let lastConnectionId = 0;

  const server = TcpSocket.createServer((socket) => {
    const connectionId = ++lastConnectionId;
    const reportClose = () => {
      if (sockets.delete(socket)) options.onClose(connectionId);
    };
    sockets.add(socket);
    socket.on('data', (data) =>
      options.onData(connectionId, typeof data === 'string' ? Buffer.from(data) : data),
    );
    socket.on('error', reportClose);
    socket.on('close', reportClose);
    options.onConnection(connectionId, createConnection(socket));
  });

  await new Promise<void>((resolve, reject) => {
    server.on('error', reject);
    server.listen({ port: options.port, host: loopbackHost, reuseAddress: true }, resolve);
  });

  return {
    port: server.address()?.port ?? options.port,
    close: () => {
      server.close();
      for (const socket of sockets) socket.destroy();
      return Promise.resolve();
    },
  };
}

function createConnection(socket: TcpSocket.Socket): TcpConnection {
  // The library never calls back a write that is pending when the socket closes.
  const closed = new Promise<void>((resolve) => socket.once('close', () => resolve()));
  let lastWrite = Promise.resolve();

  const writeBytes = (bytes: Uint8Array) =>
    new Promise<void>((resolve, reject) => {
      socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
    });

  return {
    write: (bytes) => {
      lastWrite = mapErrors(() => Promise.race([writeBytes(bytes), closed]));
      return lastWrite;
    },
    // The library's `end` closes at once and drops the writes that are still queued.
    close: async () => {
      await Promise.allSettled([lastWrite]);
      socket.end();
    },
  };
}
