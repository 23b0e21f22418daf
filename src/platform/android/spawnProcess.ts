import { Mutex } from 'async-mutex';

import type { ProcessesModule } from '../../../modules/toolchain/nativeModules';
import type { ProcessHandle, SpawnOptions } from '../toolchain';
import { mapErrors } from './mapErrors';

export async function spawnProcess(
  processes: ProcessesModule,
  options: SpawnOptions,
): Promise<ProcessHandle> {
  const { executablePath, args, workingDirectory, environment, onOutput } = options;
  const pid = await mapErrors(
    () => processes.spawnProcess(executablePath, args, workingDirectory, environment),
    () => 'spawnFailed',
  );
  const exitCode = mapErrors(() => forwardOutputUntilExit(processes, pid, onOutput));
  // Native calls run on a thread pool, which would reorder concurrent writes.
  const stdinMutex = new Mutex();
  return {
    writeStdin: (text) => stdinMutex.runExclusive(() => mapErrors(() => processes.writeStdin(pid, text))),
    closeStdin: () => stdinMutex.runExclusive(() => mapErrors(() => processes.closeStdin(pid))),
    killProcessGroup: async () => {
      await mapErrors(() => processes.killProcessGroup(pid));
      await exitCode;
    },
    waitForExit: () => exitCode,
  };
}

async function forwardOutputUntilExit(
  processes: ProcessesModule,
  pid: number,
  onOutput: SpawnOptions['onOutput'],
): Promise<number> {
  try {
    let chunks = await processes.readOutput(pid);
    while (chunks.length > 0) {
      for (const { stream, text } of chunks) onOutput(stream, text);
      chunks = await processes.readOutput(pid);
    }
  } catch (error) {
    // With no reader, the process would block on its pipe indefinitely.
    await processes.killProcessGroup(pid);
    throw error;
  }
  return processes.waitForExit(pid);
}
