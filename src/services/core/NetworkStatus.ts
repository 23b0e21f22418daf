import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/platform/network';

import { CommonError } from './AppError';

/** `resource` is shown to the user: a package, a host or a component's name. */
export function createOfflineError(resource: string): CommonError {
  return new CommonError('offline', `The network is unavailable, so ${resource} cannot be fetched`, {
    resource,
  });
}

export class NetworkStatus {
  readonly store = createStore(() => ({ isOnline: true }));

  async initialize(monitor: NetworkMonitor): Promise<void> {
    monitor.subscribe((isOnline) => this.store.setState({ isOnline }));
    this.store.setState({ isOnline: await monitor.isOnline() });
  }

  isOnline(): boolean {
    return this.store.getState().isOnline;
  }

  assertOnline(resource: string): void {
    if (!this.isOnline()) throw createOfflineError(resource);
  }
}
