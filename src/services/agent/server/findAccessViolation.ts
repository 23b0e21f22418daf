import type { ConnectionSettings } from '../AgentSettings';
import type { RequestHead } from './httpMessages';

interface AccessViolation {
  status: 401 | 403;
  reason: string;
}

/** Every app and web page on the device can reach the port. `Host` and `Origin` stop DNS rebinding. */
export function findAccessViolation(
  { headers }: RequestHead,
  { port, token }: ConnectionSettings,
): AccessViolation | null {
  const ownHosts = [`127.0.0.1:${port}`, `localhost:${port}`];
  if (!ownHosts.includes(headers.get('host')?.toLowerCase() ?? '')) {
    return { status: 403, reason: `The Host header must be 127.0.0.1:${port}.` };
  }
  const origin = headers.get('origin');
  if (origin !== undefined && !ownHosts.some((host) => origin === `http://${host}`)) {
    return { status: 403, reason: 'Requests from another Origin are refused.' };
  }
  const [, presentedToken = ''] = /^Bearer +(\S+)$/i.exec(headers.get('authorization') ?? '') ?? [];
  if (!isEqualInConstantTime(token, presentedToken)) {
    return {
      status: 401,
      reason: 'The bearer token is missing or wrong. Copy it from Agent connection in Pipit.',
    };
  }
  return null;
}

/** The duration does not depend on where the two differ. Hermes has no `timingSafeEqual`. */
function isEqualInConstantTime(expected: string, actual: string): boolean {
  let difference = expected.length ^ actual.length;
  for (let index = 0; index < expected.length; index++) {
    difference |= expected.charCodeAt(index) ^ actual.charCodeAt(index);
  }
  return difference === 0;
}
