import type { LoopbackSockets } from '@/platform/network';

import { HttpConnection } from './HttpConnection';
import type { HttpHandler } from './httpMessages';

export const MAX_CONNECTION_COUNT = 32;

export interface HttpServer {
  port: number;
  dropConnections: () => void;
  close: () => Promise<void>;
}

export async function startHttpServer(
  sockets: LoopbackSockets,
  port: number,
  handler: HttpHandler,
): Promise<HttpServer> {
  const connections = new Map<number, HttpConnection>();

  function dropConnection(connectionId: number): void {
    const connection = connections.get(connectionId);
    connections.delete(connectionId);
    connection?.close();
  }

  /** Dropping the oldest, and not refusing the newest, keeps silent sockets from locking the agent out. */
  function dropOldestWaitingConnection(): void {
    const [connectionId] = [...connections].find(([, connection]) => !connection.isHandlingRequest()) ?? [];
    if (connectionId !== undefined) dropConnection(connectionId);
  }

  const server = await sockets.startServer({
    port,
    onConnection: (connectionId, socket) => {
      connections.set(connectionId, new HttpConnection(socket, handler));
      if (connections.size > MAX_CONNECTION_COUNT) dropOldestWaitingConnection();
    },
    onData: (connectionId, bytes) => connections.get(connectionId)?.receiveBytes(bytes),
    onClose: dropConnection,
  });

  const dropConnections = () => [...connections.keys()].forEach(dropConnection);
  return {
    port: server.port,
    dropConnections,
    close: () => {
      dropConnections();
      return server.close();
    },
  };
}
