import type { ProcessHandle } from '@/platform/toolchain';

import type { ProcessOptions, ProcessRunner } from './ProcessRunner';

const RESIZE_TIMEOUT_MS = 5000;
const DEVICE_LINE_PATTERN = /^(\/dev\/\S+)\r?\n/;

export interface TerminalSize {
  columnCount: number;
  rowCount: number;
}

export interface PtyHandle extends ProcessHandle {
  /** Sets the PTY's window size, which sends SIGWINCH to the process. */
  resize: (size: TerminalSize) => Promise<void>;
}

/** Joins `words` into a POSIX shell command in which every character is literal. */
export function quoteShellCommand(words: string[]): string {
  return words.map((word) => `'${word.replaceAll("'", "'\\''")}'`).join(' ');
}

/**
 * Starts a tool on a PTY through `script`, since Android has no public `openpty`.
 * Both of the tool's streams arrive as `stdout`.
 */
export async function startPtyProcess(
  processes: ProcessRunner,
  options: ProcessOptions,
  size: TerminalSize,
): Promise<PtyHandle> {
  const setSize = quoteShellCommand([processes.getToolPath('stty'), ...getSizeArgs(size)]);
  const startTool = quoteShellCommand([processes.getToolPath(options.tool), ...options.args]);
  const reader = createDevicePathReader((text) => options.onOutput?.('stdout', text));
  const handle = await processes.startProcess({
    ...options,
    tool: 'script',
    args: ['-qefc', `${setSize}; tty; exec ${startTool}`, '/dev/null'],
    environment: { ...options.environment, SHELL: processes.getToolPath('bash'), TERM: 'xterm-256color' },
    onOutput: (_stream, text) => reader.readChunk(text),
  });
  // Input written any earlier would be echoed ahead of the device path.
  await Promise.race([reader.devicePath, Promise.allSettled([handle.waitForExit()])]);

  async function resize(newSize: TerminalSize): Promise<void> {
    const devicePath = await reader.devicePath;
    if (devicePath === null) return;
    await processes.runCommand({
      tool: 'stty',
      args: ['-F', devicePath, ...getSizeArgs(newSize)],
      workingDirectory: options.workingDirectory,
      timeoutMs: RESIZE_TIMEOUT_MS,
    });
  }
  return { ...handle, resize };
}

function getSizeArgs({ columnCount, rowCount }: TerminalSize): string[] {
  return ['rows', String(rowCount), 'cols', String(columnCount)];
}

/** Takes the line that `tty` prints off the output. `devicePath` is null when `script` printed an error instead. */
function createDevicePathReader(onOutput: (text: string) => void) {
  let resolveDevicePath: (path: string | null) => void;
  const devicePath = new Promise<string | null>((resolve) => (resolveDevicePath = resolve));
  let bufferedText: string | null = '';

  function readChunk(chunk: string): void {
    if (bufferedText === null) {
      onOutput(chunk);
      return;
    }
    bufferedText += chunk;
    if (!bufferedText.includes('\n')) return;
    resolveDevicePath(DEVICE_LINE_PATTERN.exec(bufferedText)?.[1] ?? null);
    onOutput(bufferedText.replace(DEVICE_LINE_PATTERN, ''));
    bufferedText = null;
  }
  return { devicePath, readChunk };
}
