import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import type { HostKey } from '@/services/credentials/Credential';

import { findExecutable } from '../tools/findExecutable';
import { runProgram } from './runProgram';

export interface SshServer {
  port: number;
  /** The user who runs the tests, the only one that an unprivileged sshd can log in. */
  username: string;
  getRepositoryPath: (name: string) => string;
  getRepositoryUrl: (name: string) => string;
  /** What `credentials.knownHosts.trustHost` takes. */
  getHostKey: () => Promise<HostKey>;
  authorizeKey: (publicKey: string) => Promise<void>;
  replaceHostKey: () => Promise<void>;
  close: () => Promise<void>;
}

/** The real sshd on 127.0.0.1, with its own host key. It accepts only the keys given to `authorizeKey`. */
export async function startSshServer(): Promise<SshServer> {
  const directory = await mkdtemp(join(tmpdir(), 'pipit-sshd-'));
  const hostKeyPath = join(directory, 'host_key');
  const authorizedKeysPath = join(directory, 'authorized_keys');
  const configPath = join(directory, 'sshd_config');
  async function replaceHostKey() {
    await rm(hostKeyPath, { force: true });
    await runProgram('ssh-keygen', ['-q', '-t', 'ed25519', '-N', '', '-f', hostKeyPath], directory);
  }
  await replaceHostKey();
  await writeFile(configPath, formatConfig(hostKeyPath, authorizedKeysPath));
  // As root, sshd needs its privilege separation directory, which only Debian's service unit creates.
  if (process.platform === 'linux' && userInfo().uid === 0) await mkdir('/run/sshd', { recursive: true });

  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    serveConnection(socket, configPath);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const { username } = userInfo();

  return {
    port,
    username,
    getRepositoryPath: (name) => join(directory, name),
    getRepositoryUrl: (name) => `ssh://${username}@127.0.0.1:${port}${join(directory, name)}`,
    getHostKey: async () => {
      const description = await runProgram('ssh-keygen', ['-l', '-f', hostKeyPath], directory);
      return {
        host: `[127.0.0.1]:${port}`,
        keyType: 'ED25519',
        fingerprint: description.split(' ')[1] ?? '',
      };
    },
    authorizeKey: (publicKey) => appendFile(authorizedKeysPath, `${publicKey}\n`),
    replaceHostKey,
    close: async () => {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
      await rm(directory, { recursive: true, force: true });
    },
  };
}

/** In inetd mode sshd serves one connection on its stdio, reads its files anew, and exits with the socket. */
function serveConnection(socket: Socket, configPath: string): void {
  const sshd = spawn(findExecutable('sshd') ?? '/usr/sbin/sshd', ['-i', '-f', configPath], {
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  socket.pipe(sshd.stdin).on('error', () => socket.destroy());
  sshd.stdout.pipe(socket).on('error', () => socket.destroy());
  socket.on('close', () => sshd.stdin.destroy());
}

function formatConfig(hostKeyPath: string, authorizedKeysPath: string): string {
  return [
    `HostKey "${hostKeyPath}"`,
    `AuthorizedKeysFile "${authorizedKeysPath}"`,
    'AuthenticationMethods publickey',
    'StrictModes no',
    'DisableForwarding yes',
    'PrintMotd no',
    'PrintLastLog no',
    'LogLevel QUIET',
    '',
  ].join('\n');
}
