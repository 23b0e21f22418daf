import { spawnSync } from 'node:child_process';

/** A zombie has ended, although it still answers signal 0 until its parent reaps it. */
export function isProcessRunning(pid: number): boolean {
  const { stdout } = spawnSync('ps', ['-o', 'stat=', '-p', String(pid)], { encoding: 'utf8' });
  return /^[^Z]/.test(stdout.trim());
}
