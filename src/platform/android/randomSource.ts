import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '../system';

export const randomSource: RandomSource = {
  createUuid: () => randomUUID(),
  // Not `getRandomBytes`, which falls back to Math.random under a remote debugger.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
