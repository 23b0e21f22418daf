import { Mutex } from 'async-mutex';

import { getErrorText } from '../core/AppError';
import { frameMessage, MessageReader } from './messageFraming';

const INTERNAL_ERROR_CODE = -32603;

interface Message {
  id?: number | string;
  method?: string;
  params?: unknown;
  result?: unknown;
  error?: { code: number; message: string };
}

interface PendingRequest {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** The server answered a request with an error. */
export class ResponseError extends Error {
  override readonly name = 'ResponseError';
}

export class JsonRpcConnection {
  private readonly reader = new MessageReader();
  private readonly pendingRequests = new Map<Message['id'], PendingRequest>();
  private readonly writeMutex = new Mutex();
  private unwrittenText = '';
  private lastRequestId = 0;
  private closeError: Error | null = null;

  /** `handleCall` receives the server's notifications and requests, and returns a request's result. */
  constructor(
    private readonly writeText: (text: string) => Promise<void>,
    private readonly handleCall: (method: string, params: unknown) => unknown,
  ) {}

  sendRequest<Result>(method: string, params?: object): Promise<Result> {
    if (this.closeError) return Promise.reject(this.closeError);
    const id = ++this.lastRequestId;
    return new Promise((resolve, reject) => {
      this.pendingRequests.set(id, { resolve: (result) => resolve(result as Result), reject });
      this.sendMessage({ id, method, params });
    });
  }

  sendNotification(method: string, params: object): void {
    this.sendMessage({ method, params });
  }

  receiveText(text: string): void {
    for (const body of this.reader.readMessages(text)) this.dispatchMessage(JSON.parse(body) as Message);
  }

  /** Rejects the pending requests, and all later ones, with `error`. */
  close(error: Error): void {
    this.closeError ??= error;
    for (const request of this.pendingRequests.values()) request.reject(error);
    this.pendingRequests.clear();
  }

  private dispatchMessage({ id, method, params, result, error }: Message): void {
    if (this.closeError) return;
    if (method === undefined) {
      const request = this.pendingRequests.get(id);
      this.pendingRequests.delete(id);
      if (error) request?.reject(new ResponseError(error.message));
      else request?.resolve(result);
    } else if (id === undefined) this.handleCall(method, params);
    else void this.answerRequest(id, method, params);
  }

  private async answerRequest(id: Message['id'], method: string, params: unknown): Promise<void> {
    try {
      this.sendMessage({ id, result: (await this.handleCall(method, params)) ?? null });
    } catch (error) {
      this.sendMessage({ id, error: { code: INTERNAL_ERROR_CODE, message: getErrorText(error) } });
    }
  }

  /** Writes in order. Messages that are sent in one tick share one call across the native bridge. */
  private sendMessage(message: Message): void {
    if (this.closeError) return;
    this.unwrittenText += frameMessage(JSON.stringify({ jsonrpc: '2.0', ...message }));
    this.writeMutex
      .runExclusive(async () => {
        const text = this.unwrittenText;
        this.unwrittenText = '';
        if (text !== '') await this.writeText(text);
      })
      .catch((error: unknown) =>
        this.close(new Error(`Writing to the server failed: ${getErrorText(error)}`)),
      );
  }
}
