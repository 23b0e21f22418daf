import type { credentialsTable } from './schema';

export type Credential = typeof credentialsTable.$inferSelect;

/** A server's SSH key. `host` is as known_hosts writes it: `example.com` or `[example.com]:2222`. */
export interface HostKey {
  host: string;
  keyType: string;
  fingerprint: string;
}

export function getCredentialLabel({ type, name, username, host }: Credential): string {
  return type === 'ssh_key' ? (name ?? '') : `${username ?? ''}@${host}`;
}
