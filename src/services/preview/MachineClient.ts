import { z } from 'zod';

import type { OutputStream, ProcessHandle } from '@/platform/toolchain';
import { Emitter } from '@/utils/Emitter';

import { LineSplitter } from '../process/LineSplitter';
import type { ProcessOptions, ProcessRunner } from '../process/ProcessRunner';
import { PreviewError } from './PreviewError';

const MAX_TEXT_LINE_COUNT = 1000;

const messageSchema = z.tuple([
  z.union([
    z.object({ event: z.string(), params: z.record(z.string(), z.unknown()).default({}) }),
    z.object({ id: z.number(), result: z.unknown().optional(), error: z.unknown().optional() }),
  ]),
]);

type Message = z.infer<typeof messageSchema>[0];
type MachineEvent = Extract<Message, { event: string }>;

interface PendingRequest {
  resolve: (result: unknown) => void;
  reject: (error: Error) => void;
}

/** Returns null for the plain text that flutter interleaves with its messages. */
function parseMessage(line: string): Message | null {
  if (!line.startsWith('[{')) return null;
  try {
    return messageSchema.parse(JSON.parse(line))[0];
  } catch {
    return null;
  }
}

/** Speaks the protocol of `flutter run --machine` and `flutter attach --machine`. */
export class MachineClient {
  readonly events = new Emitter<MachineEvent>();
  private readonly lineSplitters = { stdout: new LineSplitter(), stderr: new LineSplitter() };
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private textLines: string[] = [];
  private nextRequestId = 1;
  private appId: unknown;
  private process: ProcessHandle | null = null;
  private exit: Promise<void> = Promise.resolve();

  /** Resolves at `app.started`. Rejects with `processExited` when flutter ends first. */
  async startApp(
    processes: Pick<ProcessRunner, 'startProcess'>,
    options: Omit<ProcessOptions, 'tool' | 'onOutput'>,
  ): Promise<void> {
    const started = new Promise<true>((resolve) => {
      this.events.subscribe(({ event }) => {
        if (event === 'app.started') resolve(true);
      });
    });
    this.process = await processes.startProcess({
      ...options,
      tool: 'flutter',
      onOutput: (stream, chunk) => this.handleOutput(stream, chunk),
    });
    this.exit = Promise.allSettled([this.process.waitForExit()]).then(() => this.handleExit());
    if (!(await Promise.race([started, this.exit]))) {
      throw new PreviewError('processExited', 'flutter exited before the app.started event');
    }
  }

  waitForExit(): Promise<void> {
    return this.exit;
  }

  /** Returns and forgets the lines of both streams that were not protocol messages. */
  takeText(): string {
    return this.textLines.splice(0).join('\n');
  }

  async sendRequest(method: string, params: object, timeoutMs: number): Promise<unknown> {
    const { process: handle } = this;
    if (!handle)
      throw new PreviewError('processExited', `flutter is not running, so ${method} cannot be sent`);
    const id = this.nextRequestId++;
    const response = new Promise((resolve, reject) => this.pendingRequests.set(id, { resolve, reject }));
    // The process can exit during the write, before the response is awaited.
    void Promise.allSettled([response]);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await handle.writeStdin(
        `${JSON.stringify([{ id, method, params: { appId: this.appId, ...params } }])}\n`,
      );
      timer = setTimeout(() => {
        const error = new PreviewError('requestTimeout', `${method} exceeded timeoutMs=${timeoutMs}`);
        this.pendingRequests.get(id)?.reject(error);
      }, timeoutMs);
      return await response;
    } finally {
      clearTimeout(timer);
      this.pendingRequests.delete(id);
    }
  }

  private handleOutput(stream: OutputStream, chunk: string): void {
    for (const line of this.lineSplitters[stream].splitChunk(chunk)) {
      const message = stream === 'stdout' ? parseMessage(line) : null;
      if (message) this.handleMessage(message);
      else this.appendText(line);
    }
  }

  private handleMessage(message: Message): void {
    if ('event' in message) {
      if (message.event === 'app.start') this.appId = message.params.appId;
      if (typeof message.params.error === 'string') this.appendText(message.params.error);
      this.events.emit(message);
      return;
    }
    const request = this.pendingRequests.get(message.id);
    if (message.error === undefined) request?.resolve(message.result);
    else
      request?.reject(new PreviewError('requestFailed', `flutter answered ${JSON.stringify(message.error)}`));
  }

  private appendText(line: string): void {
    // The first lines hold the first compile errors, which are the ones to fix.
    if (this.textLines.length < MAX_TEXT_LINE_COUNT) this.textLines.push(line);
  }

  private handleExit(): void {
    this.process = null;
    for (const line of this.lineSplitters.stderr.flush()) this.appendText(line);
    for (const request of this.pendingRequests.values()) {
      request.reject(new PreviewError('processExited', 'flutter exited before it answered'));
    }
  }
}
