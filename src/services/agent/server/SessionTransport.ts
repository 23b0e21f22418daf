import type { Transport } from '@modelcontextprotocol/sdk/shared/transport.js';
import {
  CancelledNotificationSchema,
  ErrorCode,
  type JSONRPCMessage,
  type JSONRPCRequest,
  type RequestId,
} from '@modelcontextprotocol/sdk/types.js';

/**
 * One MCP session's transport: each request is answered in the JSON body of its own POST.
 * The SDK's Streamable HTTP transport needs `Request.body` and `crypto`, which React Native lacks.
 */
export class SessionTransport implements Transport {
  onmessage?: (message: JSONRPCMessage) => void;
  onclose?: () => void;
  private readonly pendingRequests = new Map<RequestId, (response: JSONRPCMessage) => void>();

  start(): Promise<void> {
    return Promise.resolve();
  }

  /** A message that answers no request is dropped, since the server opens no event stream. */
  send(message: JSONRPCMessage): Promise<void> {
    if (!('method' in message) && message.id !== undefined) this.resolveRequest(message.id, message);
    return Promise.resolve();
  }

  close(): Promise<void> {
    for (const requestId of [...this.pendingRequests.keys()])
      this.failRequest(requestId, 'The session ended.');
    this.onclose?.();
    return Promise.resolve();
  }

  isBusy(): boolean {
    return this.pendingRequests.size > 0;
  }

  /** An aborted `signal` cancels the request, because its response could no longer be delivered. */
  receiveRequest(request: JSONRPCRequest, signal: AbortSignal): Promise<JSONRPCMessage> {
    const { id } = request;
    if (this.pendingRequests.has(id)) {
      const error = { code: ErrorCode.InvalidRequest, message: `Request id ${id} is already in use.` };
      return Promise.resolve({ jsonrpc: '2.0', id, error });
    }
    signal.addEventListener('abort', () => {
      this.receiveNotification({
        jsonrpc: '2.0',
        method: 'notifications/cancelled',
        params: { requestId: id },
      });
    });
    return new Promise((resolve) => {
      this.pendingRequests.set(id, resolve);
      this.onmessage?.(request);
    });
  }

  receiveNotification(message: JSONRPCMessage): void {
    this.onmessage?.(message);
    // The SDK never answers a cancelled request, and its POST would stay open.
    const requestId = CancelledNotificationSchema.safeParse(message).data?.params.requestId;
    if (requestId !== undefined) this.failRequest(requestId, 'The request was cancelled.');
  }

  private failRequest(id: RequestId, message: string): void {
    this.resolveRequest(id, { jsonrpc: '2.0', id, error: { code: ErrorCode.ConnectionClosed, message } });
  }

  private resolveRequest(requestId: RequestId, response: JSONRPCMessage): void {
    this.pendingRequests.get(requestId)?.(response);
    this.pendingRequests.delete(requestId);
  }
}
