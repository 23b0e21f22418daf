import { AppRegistry } from 'react-native';

import {
  createDeferred,
  createMockNativeModules,
  flushPromises,
} from './__fixtures__/createMockNativeModules';
import { createForegroundService, registerHeadlessTask } from './foregroundService';

test('starts the native service with the title', async () => {
  const { system } = createMockNativeModules();

  await createForegroundService(system).start('Building demo_app');

  expect(system.startForegroundService).toHaveBeenCalledWith('Building demo_app');
});

test('stops the service only after the pending start', async () => {
  const { system } = createMockNativeModules();
  const started = createDeferred();
  system.startForegroundService.mockReturnValue(started.promise);
  const service = createForegroundService(system);
  void service.start('Building');
  const stopped = service.stop();
  await flushPromises();
  expect(system.stopForegroundService).not.toHaveBeenCalled();

  started.resolve();
  await stopped;

  expect(system.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('registers a headless task that stays pending', async () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const onSettled = jest.fn();
  registerHeadlessTask();

  void registerTask.mock.lastCall?.[1]()({}).finally(onSettled);
  await flushPromises();

  expect(registerTask).toHaveBeenCalledTimes(1);
  expect(onSettled).not.toHaveBeenCalled();
});
