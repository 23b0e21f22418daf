import { AppState } from 'react-native';

import type { SystemModule } from '../../../modules/toolchain/nativeModules';
import type { AppLifecycle } from '../system';

export function createAppLifecycle(system: SystemModule): AppLifecycle {
  return {
    subscribe: (listener) => {
      const subscriptions = [
        AppState.addEventListener('change', (state) =>
          listener(state === 'active' ? 'foreground' : 'background'),
        ),
        system.addListener('onTaskRemoved', () => listener('closed')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
