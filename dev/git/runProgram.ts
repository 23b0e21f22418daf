import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

/** Keeps the developer's own Git settings out of the fixtures. */
export const FIXTURE_ENVIRONMENT = {
  PATH: process.env.PATH,
  NODE_ENV: process.env.NODE_ENV,
  GIT_CONFIG_NOSYSTEM: '1',
  GIT_CONFIG_GLOBAL: devNull,
  GIT_AUTHOR_NAME: 'Test Author',
  GIT_AUTHOR_EMAIL: 'author@example.com',
  GIT_COMMITTER_NAME: 'Test Author',
  GIT_COMMITTER_EMAIL: 'author@example.com',
};

/** Runs a program outside the app and returns its trimmed stdout. Rejects on a non-zero exit code. */
export async function runProgram(name: string, args: string[], workingDirectory: string): Promise<string> {
  const options = { cwd: workingDirectory, env: FIXTURE_ENVIRONMENT, maxBuffer: Infinity };
  return (await execFileAsync(name, args, options)).stdout.trim();
}

export function runGit(workingDirectory: string, ...args: string[]): Promise<string> {
  return runProgram('git', args, workingDirectory);
}
