import { createTestApp } from '@dev/testing/createTestApp';

import type { CommandOptions } from './ProcessRunner';

async function runScript(script: string, options: Partial<CommandOptions> = {}, isOnline = true) {
  const { processes, system } = await createTestApp({ isOnline });
  return processes.runCommand({
    tool: 'bash',
    args: ['-c', script],
    workingDirectory: system.directory,
    ...options,
  });
}

test('collects both streams and the exit code', async () => {
  const result = await runScript('echo out; echo err >&2; exit 3');

  expect(result).toEqual({ exitCode: 3, stdout: 'out\n', stderr: 'err\n' });
});

test('passes stdin to the command and closes it', async () => {
  const { stdout } = await runScript('cat', { stdin: 'こんにちは' });

  expect(stdout).toBe('こんにちは');
});

test('turns off analytics and bot detection', async () => {
  const { stdout } = await runScript('echo "$BOT $FLUTTER_SUPPRESS_ANALYTICS"');

  expect(stdout).toBe('false true\n');
});

test('limits pub to one attempt while offline', async () => {
  const { stdout } = await runScript('echo "$PUB_MAX_HTTP_RETRIES"', {}, false);

  expect(stdout).toBe('1\n');
});

test('rejects with timeout when the command outlasts timeoutMs', async () => {
  await expect(runScript('sleep 600', { timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('rejects with cancelled even when the aborted command exits with code 0', async () => {
  const controller = new AbortController();

  const result = runScript('trap "exit 0" TERM; echo ready; sleep 600 & wait', {
    signal: controller.signal,
    onOutput: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('kills a command whose output exceeds maxOutputLength', async () => {
  await expect(runScript('yes', { maxOutputLength: 1000 })).rejects.toMatchObject({ code: 'outputTooLarge' });
});
