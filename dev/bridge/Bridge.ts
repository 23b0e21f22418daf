import { Buffer } from 'buffer';

import { PlatformError, type PlatformErrorCode } from '@/platform/PlatformError';

type AnyFunction = (...args: unknown[]) => unknown;

/** Stands in JSON for a value that JSON cannot hold. */
type Reference =
  | { $ref: 'function'; functionId: number }
  | { $ref: 'bytes'; base64: string }
  | { $ref: 'signal'; isAborted: boolean; subscribe: (onAbort: () => void) => void }
  | { $ref: 'error'; message: string; code?: PlatformErrorCode };

type Message =
  | { kind: 'call'; callId: number; functionId: number; args: unknown[] }
  | { kind: 'result'; callId: number; value: unknown }
  | { kind: 'error'; callId: number; error: Error };

const ROOT_FUNCTION_ID = 0;

/**
 * One end of a connection between the browser and the dev host. A function that crosses it becomes an
 * asynchronous function on the other side, so the Node adapters need no browser counterpart.
 */
export class Bridge {
  private readonly functions: AnyFunction[];
  private readonly pendingCalls = new Map<number, { resolve: AnyFunction; reject: (error: Error) => void }>();
  private nextCallId = 0;

  /** `getRoot` answers the other side's `callRoot`. */
  constructor(
    private readonly sendText: (text: string) => void,
    getRoot: () => unknown = () => null,
  ) {
    this.functions = [getRoot];
  }

  callRoot(): Promise<unknown> {
    return this.callRemote(ROOT_FUNCTION_ID, []);
  }

  receiveText(text: string): void {
    // Parsing with a reviver is several times slower, and most large messages need none.
    const reviver = text.includes('"$ref"') ? (_: string, value: unknown) => this.decode(value) : undefined;
    const message = JSON.parse(text, reviver) as Message;
    if (message.kind === 'call') {
      void this.answerCall(message);
      return;
    }
    const pendingCall = this.pendingCalls.get(message.callId);
    this.pendingCalls.delete(message.callId);
    if (message.kind === 'result') pendingCall?.resolve(message.value);
    else pendingCall?.reject(message.error);
  }

  private callRemote(functionId: number, args: unknown[]): Promise<unknown> {
    const callId = this.nextCallId++;
    const result = new Promise((resolve, reject) => this.pendingCalls.set(callId, { resolve, reject }));
    // Callers of a listener do not expect a promise. The side that threw has logged the error.
    void Promise.allSettled([result]);
    this.send({ kind: 'call', callId, functionId, args });
    return result;
  }

  private async answerCall({ callId, functionId, args }: Extract<Message, { kind: 'call' }>): Promise<void> {
    try {
      this.send({ kind: 'result', callId, value: await this.functions[functionId]?.(...args) });
    } catch (error) {
      if (!(error instanceof PlatformError)) console.error(error);
      this.send({ kind: 'error', callId, error: error as Error });
    }
  }

  private send(message: Message): void {
    const encode = (value: unknown) => this.encode(value);
    this.sendText(
      // `this[key]` is the value before `toJSON`, which would turn a Buffer into an array.
      JSON.stringify(message, function (this: Record<string, unknown>, key, value: unknown) {
        return encode(this[key]) ?? value;
      }),
    );
  }

  private encode(value: unknown): Reference | null {
    if (typeof value === 'function') {
      return { $ref: 'function', functionId: this.functions.push(value as AnyFunction) - 1 };
    }
    if (typeof value !== 'object') return null;
    if (value instanceof Uint8Array) return { $ref: 'bytes', base64: Buffer.from(value).toString('base64') };
    if (value instanceof AbortSignal) {
      const subscribe = (onAbort: () => void) =>
        value.aborted ? onAbort() : value.addEventListener('abort', () => onAbort());
      return { $ref: 'signal', isAborted: value.aborted, subscribe };
    }
    if (value instanceof PlatformError) return { $ref: 'error', message: value.message, code: value.code };
    return value instanceof Error ? { $ref: 'error', message: value.message } : null;
  }

  private decode(value: unknown): unknown {
    if (typeof value !== 'object' || value === null || !('$ref' in value)) return value;
    const reference = value as Reference;
    switch (reference.$ref) {
      case 'function':
        return (...args: unknown[]) => this.callRemote(reference.functionId, args);
      case 'bytes':
        return new Uint8Array(Buffer.from(reference.base64, 'base64'));
      case 'error':
        return reference.code
          ? new PlatformError(reference.code, reference.message)
          : new Error(reference.message);
      case 'signal': {
        const controller = new AbortController();
        if (reference.isAborted) controller.abort();
        else reference.subscribe(() => controller.abort());
        return controller.signal;
      }
    }
  }
}
