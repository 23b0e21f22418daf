import type { Credential } from '@/services/credentials/Credential';

export const AUTHENTICATION_FAILURES = ['tokenMissing', 'tokenRejected', 'sshKeyRejected'] as const;

export type AuthenticationFailure = { code: (typeof AUTHENTICATION_FAILURES)[number]; host: string };

const formPaths = { https_token: '/credentials/token', ssh_key: '/credentials/ssh-key' };

export const credentialRoutes = {
  list: '/credentials',
  /** The list, narrowed to the host that refused a login. */
  failure: ({ code, host }: AuthenticationFailure) =>
    `/credentials?code=${code}&host=${encodeURIComponent(host)}`,
  add: (type: Credential['type'], host = '') => `${formPaths[type]}?host=${encodeURIComponent(host)}`,
  edit: ({ type, id }: Credential) => `${formPaths[type]}?credentialId=${id}`,
  sshKey: (credentialId: string) => `/credentials/${credentialId}`,
};
