import { dirname } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import type { CommandResult } from '../process/ProcessRunner';
import { CredentialError } from './CredentialError';
import type { CredentialFiles } from './CredentialFiles';
import { extractPrivateKey, isEncryptedKey } from './privateKeyText';

const KEY_TOOL_TIMEOUT_MS = 60_000;
// The passphrase is 256 random bits, so further rounds of key derivation would only delay each connection.
const KDF_ARGS = ['-a', '1'];
// With no askpass and no terminal, ssh-keygen reads passphrases from stdin, which keeps them out of argv.
const STDIN_PROMPT_ENVIRONMENT = { SSH_ASKPASS_REQUIRE: 'never' };

/** A key file and the passphrase that encrypts it. */
export interface KeyFile {
  path: string;
  passphrase: string;
}

/** Writes and reads encrypted private key files with ssh-keygen. */
export class SshKeyTool {
  constructor(
    private readonly core: CoreServices,
    private readonly files: CredentialFiles,
  ) {}

  async generateKey(target: KeyFile, comment: string): Promise<void> {
    const args = ['-q', '-t', 'ed25519', '-C', comment, ...KDF_ARGS];
    assertSucceeded(await this.runKeygen(target.path, args, [target.passphrase, target.passphrase]));
  }

  async importKey(target: KeyFile, keyText: string, originalPassphrase: string): Promise<void> {
    const privateKey = extractPrivateKey(keyText);
    const { exitCode, stderr } = isEncryptedKey(privateKey)
      ? await this.reencryptKey(target, privateKey, originalPassphrase)
      : await this.encryptKey(target, privateKey);
    if (exitCode === 0) return;
    const code = stderr.includes('incorrect passphrase') ? 'wrongPassphrase' : 'invalidPrivateKey';
    throw new CredentialError(code, `ssh-keygen -p exited with code ${exitCode}: ${stderr}`);
  }

  async readPublicKey({ path, passphrase }: KeyFile): Promise<{ publicKey: string; fingerprint: string }> {
    const { stdout: publicKey } = assertSucceeded(await this.runKeygen(path, ['-y'], [passphrase]));
    await this.core.platform.fileSystem.writeText(`${path}.pub`, publicKey);
    const { stdout: description } = assertSucceeded(await this.runKeygen(`${path}.pub`, ['-l'], []));
    return { publicKey: publicKey.trim(), fingerprint: description.split(' ')[1] ?? '' };
  }

  private async reencryptKey({ path, passphrase }: KeyFile, privateKey: string, originalPassphrase: string) {
    await this.core.platform.fileSystem.writeText(path, privateKey);
    await this.core.platform.fileSystem.setMode(path, 0o600);
    return this.runKeygen(path, ['-p', ...KDF_ARGS], [originalPassphrase, passphrase, passphrase]);
  }

  private async encryptKey({ path, passphrase }: KeyFile, privateKey: string) {
    const { processes } = this.core;
    const scriptPath = await this.files.installScript('encrypt-key.sh');
    return processes.runCommand({
      tool: 'bash',
      args: [scriptPath, processes.getToolPath('sshKeygen'), path, ...KDF_ARGS],
      workingDirectory: dirname(path),
      environment: { ...STDIN_PROMPT_ENVIRONMENT, PIPIT_PRIVATE_KEY: privateKey },
      stdin: `${passphrase}\n${passphrase}\n`,
      timeoutMs: KEY_TOOL_TIMEOUT_MS,
    });
  }

  private runKeygen(keyPath: string, args: string[], promptAnswers: string[]) {
    return this.core.processes.runCommand({
      tool: 'sshKeygen',
      args: [...args, '-f', keyPath],
      workingDirectory: dirname(keyPath),
      environment: STDIN_PROMPT_ENVIRONMENT,
      stdin: promptAnswers.map((answer) => `${answer}\n`).join(''),
      timeoutMs: KEY_TOOL_TIMEOUT_MS,
    });
  }
}

export function assertSucceeded(result: CommandResult): CommandResult {
  if (result.exitCode === 0) return result;
  const detail = result.stderr.trim();
  throw new CredentialError('keyToolFailed', `ssh-keygen exited with code ${result.exitCode}: ${detail}`, {
    detail,
  });
}
