import { Mutex } from 'async-mutex';
import { AppRegistry } from 'react-native';

import type { SystemModule } from '../../../modules/toolchain/nativeModules';
import type { ForegroundService } from '../system';
import { mapErrors } from './mapErrors';

const headlessTaskName = 'PipitKeepAlive';

/** The task does no work and never settles: the Kotlin service ends it. While it is active, timers keep running. */
export function registerHeadlessTask(): void {
  AppRegistry.registerHeadlessTask(headlessTaskName, () => () => new Promise<void>(() => undefined));
}

export function createForegroundService(system: SystemModule): ForegroundService {
  // Keeps a stop from overtaking the start that precedes it.
  const mutex = new Mutex();
  return {
    start: (title) => mutex.runExclusive(() => mapErrors(() => system.startForegroundService(title))),
    stop: () => mutex.runExclusive(() => mapErrors(() => system.stopForegroundService())),
  };
}
