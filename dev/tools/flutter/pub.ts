import { spawnSync } from 'node:child_process';

import { findExecutable } from '../findExecutable';
import { ToolExit } from './commandLine';

/** Runs the real Dart SDK on this process's streams. Without one it says that it skipped, and succeeds. */
export function runDart(args: string[]): number {
  const dartPath = findExecutable('dart');
  if (!dartPath) {
    console.log(`Skipped "dart ${args.join(' ')}": the Dart SDK is not on PATH.`);
    return 0;
  }
  return spawnSync(dartPath, args, { stdio: 'inherit' }).status ?? 1;
}

export function runPub(args: string[]): number {
  const exitCode = runDart(['pub', ...args]);
  if (exitCode !== 0) throw new ToolExit('Failed to update packages.', exitCode);
  return 0;
}
