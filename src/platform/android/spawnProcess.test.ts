import {
  createCodedError,
  createDeferred,
  createMockNativeModules,
  flushPromises,
} from './__fixtures__/createMockNativeModules';
import { spawnProcess } from './spawnProcess';

const pid = 4321;

function createFixture() {
  const { processes } = createMockNativeModules();
  processes.spawnProcess.mockResolvedValue(pid);
  processes.readOutput.mockResolvedValue([]);
  processes.waitForExit.mockResolvedValue(0);
  const options = {
    executablePath: '/usr/bin/git',
    args: ['status'],
    workingDirectory: '/project',
    environment: { HOME: '/home' },
    onOutput: jest.fn(),
  };
  return { processes, options };
}

test('passes the command to the native module', async () => {
  const { processes, options } = createFixture();

  await spawnProcess(processes, options);

  expect(processes.spawnProcess).toHaveBeenCalledWith('/usr/bin/git', ['status'], '/project', {
    HOME: '/home',
  });
});

test('delivers every batch before it reports the exit', async () => {
  const { processes, options } = createFixture();
  processes.readOutput
    .mockResolvedValueOnce([
      { stream: 'stdout', text: 'one' },
      { stream: 'stderr', text: 'two' },
    ])
    .mockResolvedValueOnce([{ stream: 'stdout', text: 'three' }]);

  await (await spawnProcess(processes, options)).waitForExit();

  expect(options.onOutput.mock.calls).toEqual([
    ['stdout', 'one'],
    ['stderr', 'two'],
    ['stdout', 'three'],
  ]);
});

test('gives every caller the exit code from one native call', async () => {
  const { processes, options } = createFixture();
  processes.waitForExit.mockResolvedValueOnce(137);
  const handle = await spawnProcess(processes, options);

  await expect(Promise.all([handle.waitForExit(), handle.waitForExit()])).resolves.toEqual([137, 137]);
});

test('closes stdin only after the pending write', async () => {
  const { processes, options } = createFixture();
  processes.writeStdin.mockReturnValue(createDeferred().promise);
  const handle = await spawnProcess(processes, options);

  void handle.writeStdin('input');
  void handle.closeStdin();
  await flushPromises();

  expect(processes.writeStdin).toHaveBeenCalledWith(pid, 'input');
  expect(processes.closeStdin).not.toHaveBeenCalled();
});

test('waits for the exit after killing the process group', async () => {
  const { processes, options } = createFixture();
  processes.waitForExit.mockReturnValue(createDeferred<number>().promise);
  const handle = await spawnProcess(processes, options);
  const onKilled = jest.fn();

  void handle.killProcessGroup().then(onKilled);
  await flushPromises();

  expect(processes.killProcessGroup).toHaveBeenCalledWith(pid);
  expect(onKilled).not.toHaveBeenCalled();
});

test('kills the process when the output listener throws', async () => {
  const { processes, options } = createFixture();
  processes.readOutput.mockResolvedValueOnce([{ stream: 'stdout', text: 'one' }]);
  options.onOutput.mockImplementation(() => {
    throw new Error('Listener failed');
  });

  await expect((await spawnProcess(processes, options)).waitForExit()).rejects.toThrow('Listener failed');

  expect(processes.killProcessGroup).toHaveBeenCalledWith(pid);
});

test('rejects with spawnFailed when the process cannot start', async () => {
  const { processes, options } = createFixture();
  processes.spawnProcess.mockRejectedValue(createCodedError('unknown'));

  await expect(spawnProcess(processes, options)).rejects.toMatchObject({ code: 'spawnFailed' });
});
