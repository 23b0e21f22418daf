import { PackageLocks } from './PackageLocks';
import { PackageOperations } from './PackageOperations';

const REQUEST = { kind: 'update' } as const;

function createFixture() {
  const locks = new PackageLocks();
  const operations = new PackageOperations(locks);
  let finishBuild = (): void => undefined;
  const buildEnd = new Promise<void>((resolve) => (finishBuild = resolve));
  void locks.runExclusive('app', () => buildEnd);
  const task = jest.fn(() => Promise.resolve());
  return { locks, operations, task, finishBuild };
}

test('waits until the build of the project has ended', async () => {
  const { operations, task, finishBuild } = createFixture();

  const operation = operations.runOperation('app', REQUEST, task);
  await operations.runOperation('other', REQUEST, () => Promise.resolve());
  const callCountDuringBuild = task.mock.calls.length;
  finishBuild();
  await operation;

  expect([callCountDuringBuild, task.mock.calls.length]).toEqual([0, 1]);
});

test('rejects a second operation while the first is active', async () => {
  const { operations, task } = createFixture();
  void operations.runOperation('app', REQUEST, task);

  await expect(operations.runOperation('app', REQUEST, task)).rejects.toMatchObject({
    code: 'operationRunning',
  });
});

test('a cancelled wait never runs its task and leaves the lock usable', async () => {
  const { locks, operations, task, finishBuild } = createFixture();
  const operation = operations.runOperation('app', REQUEST, task);

  operations.cancelOperation('app');
  await expect(operation).rejects.toMatchObject({ code: 'cancelled' });
  finishBuild();
  await locks.runExclusive('app', () => Promise.resolve());

  expect(task).not.toHaveBeenCalled();
});

test('stopTasks ends an operation that waits for a build', async () => {
  const { locks, operations, task } = createFixture();
  const operation = Promise.allSettled([operations.runOperation('app', REQUEST, task)]);

  await locks.stopTasks('app');
  await operation;

  expect(operations.store.getState().app?.status).toBe('cancelled');
});

test('keeps the log and the error of a failed operation', async () => {
  const { operations } = createFixture();
  const error = new Error('exit code 1');

  await Promise.allSettled([
    operations.runOperation('other', REQUEST, ({ onOutput }) => {
      onOutput?.('Resolving dependencies...\n');
      return Promise.reject(error);
    }),
  ]);

  expect(operations.store.getState().other).toMatchObject({
    status: 'failed',
    error,
    log: 'Resolving dependencies...\n',
  });
});
