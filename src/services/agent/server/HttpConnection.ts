import { Buffer } from 'buffer';
import { HTTPParser, methods } from 'http-parser-js';

import type { TcpConnection } from '@/platform/network';

import { getErrorText } from '../../core/AppError';
import {
  collectHeaders,
  createErrorResponse,
  type HttpHandler,
  type HttpRequest,
  type HttpResponse,
  type RequestHead,
  serializeResponse,
} from './httpMessages';

export const MAX_BODY_BYTES = 4_000_000;
const RECEIVE_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 120_000;
/** Closing while the client is still sending resets the connection, and the client loses the response. */
const LINGER_MS = 1000;
/** http-parser-js counts the whole slice that ends one request toward the next one's 80 KB header limit. */
const PARSER_SLICE_BYTES = 16_384;
const OVERSIZED_RESPONSE = createErrorResponse(413, `The request body exceeds ${MAX_BODY_BYTES} bytes.`);
const CONTINUE_RESPONSE = Buffer.from('HTTP/1.1 100 Continue\r\n\r\n');

type Phase = 'idle' | 'receiving' | 'handling' | 'closing';

/** Serves HTTP/1.1 on one socket, one request at a time. */
export class HttpConnection {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private phase: Phase = 'idle';
  private timer: ReturnType<typeof setTimeout> | undefined;
  private incoming: { head: RequestHead; chunks: Uint8Array[]; byteCount: number } | null = null;
  private isKeptAlive = true;
  private requestAbortController: AbortController | null = null;

  constructor(
    private readonly socket: TcpConnection,
    private readonly handler: HttpHandler,
  ) {
    this.parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers, shouldKeepAlive }) => {
      const [path = ''] = url.split('?');
      this.handleHead(
        { method: methods[method] ?? '', path, headers: collectHeaders(headers) },
        shouldKeepAlive,
      );
    };
    this.parser[HTTPParser.kOnBody] = (chunk) => this.handleBodyChunk(chunk);
    this.parser[HTTPParser.kOnMessageComplete] = () => this.handleRequestEnd();
    this.startReceiving();
  }

  isHandlingRequest(): boolean {
    return this.phase === 'handling';
  }

  receiveBytes(bytes: Uint8Array): void {
    if (this.phase === 'idle') this.startReceiving();
    for (let offset = 0; offset < bytes.length && this.phase === 'receiving'; offset += PARSER_SLICE_BYTES) {
      const result = this.parser.execute(Buffer.from(bytes.subarray(offset, offset + PARSER_SLICE_BYTES)));
      if (typeof result !== 'number')
        this.refuse(createErrorResponse(400, `Malformed request: ${result.message}`));
    }
  }

  /** Also cancels the request that is being handled. */
  close(): void {
    this.phase = 'closing';
    clearTimeout(this.timer);
    this.requestAbortController?.abort();
    this.socket
      .close()
      .catch((error: unknown) => console.warn('An agent socket did not close cleanly', error));
  }

  private startReceiving(): void {
    this.enterPhase('receiving', RECEIVE_TIMEOUT_MS, () =>
      this.refuse(createErrorResponse(408, `The request did not arrive within ${RECEIVE_TIMEOUT_MS} ms.`)),
    );
  }

  private handleHead(head: RequestHead, isKeptAlive: boolean): void {
    // A pipelined request is not served. Closing after the current response makes the client send it again.
    this.isKeptAlive = isKeptAlive && this.phase === 'receiving';
    if (this.phase !== 'receiving') return;
    const isOversized = Number(head.headers.get('content-length')) > MAX_BODY_BYTES;
    const refusal = this.handler.checkHead(head) ?? (isOversized ? OVERSIZED_RESPONSE : null);
    if (refusal) {
      this.refuse(refusal);
      return;
    }
    if (head.headers.get('expect')?.toLowerCase() === '100-continue') this.sendBytes(CONTINUE_RESPONSE);
    this.incoming = { head, chunks: [], byteCount: 0 };
  }

  private handleBodyChunk(chunk: Uint8Array): void {
    if (!this.incoming) return;
    this.incoming.chunks.push(chunk);
    this.incoming.byteCount += chunk.length;
    if (this.incoming.byteCount > MAX_BODY_BYTES) this.refuse(OVERSIZED_RESPONSE);
  }

  private handleRequestEnd(): void {
    if (!this.incoming) return;
    const { head, chunks } = this.incoming;
    this.incoming = null;
    this.phase = 'handling';
    clearTimeout(this.timer);
    void this.respond({ ...head, body: Buffer.concat(chunks).toString() });
  }

  private async respond(request: HttpRequest): Promise<void> {
    this.requestAbortController = new AbortController();
    const response = await this.handler
      .handleRequest(request, this.requestAbortController.signal)
      .catch((error: unknown) => createErrorResponse(500, getErrorText(error)));
    this.requestAbortController = null;
    if (this.phase === 'closing') return;
    this.sendBytes(serializeResponse(response, this.isKeptAlive));
    if (this.isKeptAlive) this.enterPhase('idle', IDLE_TIMEOUT_MS, () => this.close());
    else this.close();
  }

  private refuse(response: HttpResponse): void {
    if (this.phase !== 'receiving') return;
    this.incoming = null;
    this.sendBytes(serializeResponse(response, false));
    this.enterPhase('closing', LINGER_MS, () => this.close());
  }

  private enterPhase(phase: Phase, timeoutMs: number, onTimeout: () => void): void {
    this.phase = phase;
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, timeoutMs);
  }

  private sendBytes(bytes: Uint8Array): void {
    this.socket.write(bytes).catch(() => this.close());
  }
}
