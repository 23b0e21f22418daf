import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { withStagingDirectory } from '../core/staging';
import type { Credential } from './Credential';
import type { CredentialFiles } from './CredentialFiles';

/** ssh shows only this many bytes of a key's path in its passphrase prompt. */
const PROMPT_PATH_LENGTH = 100;

/** What one git or ssh process needs in order to use the stored credentials. */
export interface Authentication {
  /** Includes GIT_CONFIG_COUNT, so further Git settings go in `-c` options. */
  environment: Record<string, string>;
  /** These go before the arguments of a direct ssh call. */
  sshArgs: string[];
  /** To mask in the process's output. */
  secrets: string[];
}

type UnlockedCredential = Credential & { secret: string };

/** `credentials` are offered to a server in their order. The result is valid until `task` settles. */
export async function withCredentials<Result>(
  core: CoreServices,
  files: CredentialFiles,
  credentials: Credential[],
  task: (authentication: Authentication) => Promise<Result>,
): Promise<Result> {
  const [unlockedCredentials, helperPath, askpassPath] = await Promise.all([
    unlockCredentials(core, credentials),
    files.installScript('git-credential.sh'),
    files.installScript('ssh-askpass.sh'),
  ]);
  const tokens = unlockedCredentials.filter(({ type }) => type === 'https_token');
  const sshKeys = unlockedCredentials.filter(({ type }) => type === 'ssh_key');

  return withStagingDirectory(core, async (stagingDirectory) => {
    const configPath = join(stagingDirectory, 'ssh_config');
    await core.platform.fileSystem.writeText(configPath, formatSshConfig(files, sshKeys));
    return task({
      environment: {
        ...getHttpsEnvironment(helperPath, tokens),
        GIT_SSH_COMMAND: 'ssh -F "$PIPIT_SSH_CONFIG" -o PreferredAuthentications=publickey',
        PIPIT_SSH_CONFIG: configPath,
        SSH_ASKPASS: askpassPath,
        SSH_ASKPASS_REQUIRE: 'force',
        PIPIT_SSH_KEY_PREFIX: files.keyDirectory.slice(0, PROMPT_PATH_LENGTH),
        PIPIT_SSH_PASSPHRASE: sshKeys[0]?.secret ?? '',
      },
      sshArgs: ['-F', configPath],
      secrets: getSecrets(unlockedCredentials),
    });
  });
}

/** Leaves out a credential whose secret the secure store has lost, so that the server's refusal asks for it. */
export async function unlockCredentials({ platform }: CoreServices, credentials: Credential[]) {
  const secrets = await Promise.all(
    credentials.map(({ secretRef }) => platform.secretStore.getItem(secretRef)),
  );
  return credentials.flatMap((credential, index): UnlockedCredential[] => {
    const secret = secrets[index];
    return secret ? [{ ...credential, secret }] : [];
  });
}

export function getSecrets(credentials: UnlockedCredential[]): string[] {
  return [...new Set(credentials.map(({ secret }) => secret))];
}

function getHttpsEnvironment(helperPath: string, tokens: UnlockedCredential[]): Record<string, string> {
  const environment: Record<string, string> = {
    // The empty value drops the configured helpers, one of which could write the token to a file.
    GIT_CONFIG_COUNT: '2',
    GIT_CONFIG_KEY_0: 'credential.helper',
    GIT_CONFIG_VALUE_0: '',
    GIT_CONFIG_KEY_1: 'credential.helper',
    GIT_CONFIG_VALUE_1: '!"$PIPIT_CREDENTIAL_HELPER"',
    // Otherwise Git falls back on core.askPass or SSH_ASKPASS when the helper has no token.
    GIT_ASKPASS: '',
    PIPIT_CREDENTIAL_HELPER: helperPath,
    PIPIT_TOKEN_COUNT: String(tokens.length),
  };
  for (const [index, { host, username, secret }] of tokens.entries()) {
    environment[`PIPIT_TOKEN_HOST_${index}`] = host;
    environment[`PIPIT_TOKEN_USERNAME_${index}`] = username ?? '';
    environment[`PIPIT_TOKEN_SECRET_${index}`] = secret;
  }
  return environment;
}

function formatSshConfig(files: CredentialFiles, sshKeys: Credential[]): string {
  const quotePath = (path: string) => `"${path.replaceAll('%', '%%')}"`;
  return [
    `UserKnownHostsFile ${quotePath(files.knownHostsPath)}`,
    'StrictHostKeyChecking ask',
    'IdentitiesOnly yes',
    // Turns off the default keys in ~/.ssh.
    'IdentityFile none',
    'ConnectTimeout 20',
    'ServerAliveInterval 20',
    ...sshKeys.flatMap(({ id, host }) => [
      `Host ${host.replace(/[[\]]/g, '') || '*'}`,
      `  IdentityFile ${quotePath(files.getKeyPath(id))}`,
    ]),
    '',
  ].join('\n');
}
