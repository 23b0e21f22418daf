// The Kotlin implementation passes the same tables in `npm run test:native`.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ByteRange, FileSystem } from '@/platform/fileSystem';
import { PlatformError } from '@/platform/PlatformError';

import fileCases from '../../modules/toolchain/sharedCases/files.json';
import processCases from '../../modules/toolchain/sharedCases/processes.json';
import { createNodeFileSystem } from './nodeFileSystem';
import { NodeProcesses } from './nodeProcesses';

interface SharedCase {
  setupScript?: string;
  expectedResult?: unknown;
  expectedError?: string;
  inspectScript?: string;
  expectedInspection?: string;
}

interface FileCase extends SharedCase {
  operation: keyof FileSystem;
  args: [string, unknown?];
}

interface ProcessCase extends SharedCase {
  executablePath: string;
  args: string[];
  workingDirectory?: string;
  environment?: Record<string, string>;
  stdin?: string;
  killAfterOutput?: string;
}

let root: string;

beforeEach(() => {
  root = realpathSync(mkdtempSync(join(tmpdir(), 'pipit-')));
});

afterEach(() => rmSync(root, { recursive: true }));

test.each(fileCases.map((template) => [template.name, template] as const))(
  'files: %s',
  async (_, template) => {
    const fileCase = expandRoot(template) as FileCase;
    await verifyCase(fileCase, () => runFileOperation(fileCase));
  },
);

test.each(processCases.map((template) => [template.name, template] as const))(
  'process: %s',
  async (_, template) => {
    const processCase = expandRoot(template) as ProcessCase;
    await verifyCase(processCase, () => runProcess(processCase));
  },
);

function expandRoot(template: object): unknown {
  return JSON.parse(JSON.stringify(template).replaceAll('$ROOT', root));
}

function runShell(script: string): string {
  return execFileSync('sh', ['-ec', script], { cwd: root, encoding: 'utf8' });
}

async function verifyCase(sharedCase: SharedCase, runOperation: () => Promise<unknown>): Promise<void> {
  if (sharedCase.setupScript) runShell(sharedCase.setupScript);

  if (sharedCase.expectedError) {
    const result = runOperation();
    await expect(result).rejects.toBeInstanceOf(PlatformError);
    await expect(result).rejects.toMatchObject({ code: sharedCase.expectedError });
  } else {
    await expect(runOperation()).resolves.toEqual(sharedCase.expectedResult);
  }
  if (sharedCase.inspectScript)
    expect(runShell(sharedCase.inspectScript)).toBe(sharedCase.expectedInspection);
}

async function runFileOperation({ operation, args: [path, argument] }: FileCase): Promise<unknown> {
  const fileSystem = createNodeFileSystem(() => ({ freeBytes: Infinity, isDiskFull: false }));
  switch (operation) {
    case 'readBytes':
      return [...(await fileSystem.readBytes(path, argument as ByteRange | undefined))];
    case 'writeBytes':
      return fileSystem.writeBytes(path, Uint8Array.from(argument as number[]));
    case 'listDirectory':
      return (await fileSystem.listDirectory(path)).sort((left, right) =>
        left.name.localeCompare(right.name),
      );
    default:
      return fileSystem[operation](path, argument as never);
  }
}

async function runProcess(processCase: ProcessCase) {
  const { executablePath, args, workingDirectory = root, stdin = '', killAfterOutput } = processCase;
  const output = { stdout: '', stderr: '' };
  let killResult = Promise.resolve();
  const handle = await new NodeProcesses().spawnProcess({
    executablePath,
    args,
    workingDirectory,
    environment: { PATH: '/usr/bin:/bin', ...processCase.environment },
    onOutput: (stream, text) => {
      output[stream] += text;
      if (killAfterOutput && text.includes(killAfterOutput)) killResult = handle.killProcessGroup();
    },
  });
  await handle.writeStdin(stdin);
  await handle.closeStdin();
  const exitCode = await handle.waitForExit();
  await killResult;
  return { ...output, exitCode };
}
