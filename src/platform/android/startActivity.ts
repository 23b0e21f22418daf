import { startActivityAsync, type IntentLauncherParams } from 'expo-intent-launcher';

import { mapErrorsWithoutResult } from './mapErrors';

// The library waits for an activity result and rejects further calls meanwhile.
// For an activity in another task, Android delivers that result at once.
const newTaskFlag = 0x10000000;

/** Rejects with `activityNotFound`. */
export function startActivity(action: string, params: IntentLauncherParams = {}): Promise<void> {
  return mapErrorsWithoutResult(
    () => startActivityAsync(action, { ...params, flags: (params.flags ?? 0) | newTaskFlag }),
    ({ message }) => (message.includes('ActivityNotFoundException') ? 'activityNotFound' : 'unknown'),
  );
}
