import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestApp } from '@dev/testing/createTestApp';

test('keeps the foreground service for the remaining hold', async () => {
  const { backgroundWork, system } = await createTestApp();
  backgroundWork.acquireHold('Building');

  backgroundWork.acquireHold('Cloning')();
  await flushPromises();

  expect(system.foregroundServiceTitle).toBe('Building');
});

test('stops the foreground service when the last task fails', async () => {
  const { backgroundWork, system } = await createTestApp();

  await Promise.allSettled([
    backgroundWork.runWithHold('Building', () => Promise.reject(new Error('failed'))),
  ]);
  await flushPromises();

  expect(system.foregroundServiceTitle).toBeNull();
});
