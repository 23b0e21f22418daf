import type { Unsubscribe } from '@/utils/Emitter';

export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface DownloadOptions {
  url: string;
  /** When this file exists, the download resumes after its last byte. */
  targetPath: string;
  /** `receivedBytes` includes the bytes of a resumed file. */
  onProgress: (receivedBytes: number) => void;
  signal: AbortSignal;
}

export interface Downloader {
  /** Rejects with `downloadFailed`, `diskFull` or `cancelled`, and keeps the partial file. */
  downloadFile: (options: DownloadOptions) => Promise<void>;
}

export interface TcpConnection {
  write: (bytes: Uint8Array) => Promise<void>;
  /** Sends what was written, then closes. */
  close: () => Promise<void>;
}

export interface TcpServerOptions {
  /** 0 selects a free port. */
  port: number;
  onConnection: (connectionId: number, connection: TcpConnection) => void;
  onData: (connectionId: number, bytes: Uint8Array) => void;
  onClose: (connectionId: number) => void;
}

export interface TcpServer {
  port: number;
  /** Stops listening and drops every connection. */
  close: () => Promise<void>;
}

export interface LoopbackSockets {
  /** Listens on 127.0.0.1 only. Rejects with `portInUse`. */
  startServer: (options: TcpServerOptions) => Promise<TcpServer>;
}
