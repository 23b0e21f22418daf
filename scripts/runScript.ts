import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '..');

/** Runs a maintainer script, and reports its failure as a message and exit code 1. */
export function runScript(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    });
}

/** Runs a program from PATH in the project root, with its output on the terminal. Throws when it fails. */
export function runProgram(program: string, args: string[], options?: SpawnSyncOptions): void {
  const { error, status } = spawnSync(program, args, { cwd: projectRoot, stdio: 'inherit', ...options });
  if (error) throw new Error(`Cannot start ${program}: ${error.message}`);
  if (status !== 0) throw new Error(`${program} exited with code ${String(status)}`);
}

export async function withTemporaryDirectory(action: (directory: string) => Promise<void> | void) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pipit-'));
  try {
    await action(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
