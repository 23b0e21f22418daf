import type { signingKeysTable } from './schema';

export type SigningKey = typeof signingKeysTable.$inferSelect;

export type KeyStatus = 'usable' | 'locked' | 'expired' | 'missing';

export interface KeyPasswords {
  storePassword: string;
  keyPassword: string;
}

/** Everything that a tool needs in order to use a private key. */
export interface KeyAccess extends KeyPasswords {
  keystorePath: string;
  alias: string;
}

export function isExpired({ validUntil }: Pick<SigningKey, 'validUntil'>): boolean {
  return validUntil.getTime() < Date.now();
}

/** Whether a copy of the keystore has existed outside Pipit, where uninstalling does not reach it. */
export function isBackedUp({ origin, exportedAt }: SigningKey): boolean {
  return origin === 'imported' || exportedAt !== null;
}
