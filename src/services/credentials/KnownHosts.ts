import type { CoreServices } from '../core/CoreServices';
import { readTextIfExists } from '../core/files';
import { withCredentials } from './authentication';
import { classifySshFailure } from './classifySshFailure';
import type { HostKey } from './Credential';
import { CredentialError } from './CredentialError';
import type { CredentialFiles } from './CredentialFiles';
import { assertSucceeded } from './SshKeyTool';

const CONNECTION_TIMEOUT_MS = 45_000;

/** The SSH servers whose keys the user has accepted. */
export class KnownHosts {
  constructor(
    private readonly core: CoreServices,
    private readonly files: CredentialFiles,
  ) {}

  /** One key per host: the first that was recorded. */
  async listHosts(): Promise<HostKey[]> {
    const content = await readTextIfExists(this.core.platform.fileSystem, this.files.knownHostsPath);
    if (!content?.trim()) return [];
    const { stdout } = await this.runKeygen(['-l']);
    const hostKeys = [...stdout.matchAll(/^\d+ (\S+) (\S+) \((\S+)\)$/gm)].map(
      ([, fingerprint = '', host = '', keyType = '']) => ({ host, keyType, fingerprint }),
    );
    return hostKeys.filter(({ host }, index) => hostKeys.findIndex((other) => other.host === host) === index);
  }

  /** Connects without logging in. ssh records the host only if its key still has the accepted fingerprint. */
  async trustHost({ host, fingerprint }: HostKey): Promise<void> {
    const [, hostName = host, port = '22'] = /^\[(.+)\]:(\d+)$/.exec(host) ?? [];
    const { stderr } = await withCredentials(this.core, this.files, [], ({ environment, sshArgs }) =>
      this.core.processes.runCommand({
        tool: 'ssh',
        args: [
          ...sshArgs,
          '-o',
          'PreferredAuthentications=none',
          '-p',
          port,
          '--',
          `git@${hostName}`,
          'exit',
        ],
        workingDirectory: this.files.directory,
        environment: { ...environment, PIPIT_SSH_HOST_FINGERPRINT: fingerprint },
        timeoutMs: CONNECTION_TIMEOUT_MS,
      }),
    );
    this.core.events.emit('dataChanged', { scope: 'credentials' });
    if ((await this.listHosts()).some((hostKey) => hostKey.host === host)) return;

    const code = stderr.includes('Host key verification failed') ? 'hostKeyChanged' : 'hostUnreachable';
    throw (
      classifySshFailure(stderr) ??
      new CredentialError(code, `ssh did not record ${host}: ${stderr}`, { host })
    );
  }

  async forgetHost(host: string): Promise<void> {
    await this.runKeygen(['-R', host]);
    this.core.events.emit('dataChanged', { scope: 'credentials' });
  }

  private async runKeygen(args: string[]) {
    return assertSucceeded(
      await this.core.processes.runCommand({
        tool: 'sshKeygen',
        args: [...args, '-f', this.files.knownHostsPath],
        workingDirectory: this.files.directory,
      }),
    );
  }
}
