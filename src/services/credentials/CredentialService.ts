import { Mutex } from 'async-mutex';
import { Buffer } from 'buffer';
import { desc, eq } from 'drizzle-orm';
import { join } from 'pathe';

import { isPlatformError } from '@/platform/PlatformError';

import type { CoreServices } from '../core/CoreServices';
import { withStagingDirectory } from '../core/staging';
import { type Authentication, getSecrets, unlockCredentials, withCredentials } from './authentication';
import { classifySshFailure } from './classifySshFailure';
import type { Credential } from './Credential';
import { CredentialError } from './CredentialError';
import { CredentialFiles } from './CredentialFiles';
import {
  MAX_PRIVATE_KEY_LENGTH,
  sshAddressSchema,
  type SshKeyImport,
  sshKeyImportSchema,
  type SshKeyInput,
  sshKeyInputSchema,
  tokenChangesSchema,
  type TokenInput,
  tokenInputSchema,
} from './credentialInputs';
import { KnownHosts } from './KnownHosts';
import { extractPrivateKey } from './privateKeyText';
import { credentialsTable } from './schema';
import { type KeyFile, SshKeyTool } from './SshKeyTool';

/** All key files share one passphrase, because ssh's prompt truncates the path that would tell them apart. */
const PASSPHRASE_REF = 'ssh-key-passphrase';
const PASSPHRASE_BYTE_COUNT = 32;
const CONNECTION_TEST_TIMEOUT_MS = 45_000;
/** Any other exit code is the remote command's, so the login succeeded. */
const SSH_FAILURE_EXIT_CODE = 255;

/** HTTPS tokens and SSH keys. */
export class CredentialService {
  readonly knownHosts: KnownHosts;
  private readonly files: CredentialFiles;
  private readonly keyTool: SshKeyTool;
  private readonly changeMutex = new Mutex();

  constructor(private readonly core: CoreServices) {
    this.files = new CredentialFiles(core);
    this.keyTool = new SshKeyTool(core, this.files);
    this.knownHosts = new KnownHosts(core, this.files);
  }

  /** Newest first. */
  listCredentials(): Promise<Credential[]> {
    return this.core.database.select().from(credentialsTable).orderBy(desc(credentialsTable.createdAt));
  }

  async getCredential(credentialId: string): Promise<Credential> {
    const credential = (await this.listCredentials()).find(({ id }) => id === credentialId);
    if (!credential) throw new CredentialError('notFound', `No credential has id ${credentialId}`);
    return credential;
  }

  /** Every stored token and passphrase, to mask in output that is shown or logged. */
  async listSecrets(): Promise<string[]> {
    return getSecrets(await unlockCredentials(this.core, await this.listCredentials()));
  }

  /**
   * Runs `task` with what one git or ssh process needs in order to use the stored credentials.
   * A server is offered `preferredCredentialId` first, and a key for its host before a key for any host.
   */
  async withAuthentication<Result>(
    task: (authentication: Authentication) => Promise<Result>,
    preferredCredentialId: string | null = null,
  ): Promise<Result> {
    const getRank = ({ id, host }: Credential) => (id === preferredCredentialId ? 0 : host === '' ? 2 : 1);
    const credentials = (await this.listCredentials()).sort((a, b) => getRank(a) - getRank(b));
    return withCredentials(this.core, this.files, credentials, task);
  }

  async addToken(input: TokenInput): Promise<Credential> {
    const { host, username, token } = tokenInputSchema.parse(input);
    return this.applyChange(async () => {
      const id = this.core.platform.random.createUuid();
      const secretRef = `git-token-${id}`;
      await this.assertTokenUnique(id, host, username);
      await this.core.platform.secretStore.setItem(secretRef, token);
      return this.insertRow({ id, type: 'https_token', host, username, secretRef });
    });
  }

  /** An empty `token` keeps the stored one. */
  async updateToken(credentialId: string, input: TokenInput): Promise<void> {
    const { host, username, token } = tokenChangesSchema.parse(input);
    await this.applyChange(async () => {
      const { secretRef } = await this.getCredential(credentialId);
      await this.assertTokenUnique(credentialId, host, username);
      if (token !== '') await this.core.platform.secretStore.setItem(secretRef, token.trim());
      await this.updateRow(credentialId, { host, username });
    });
  }

  async generateSshKey(input: SshKeyInput): Promise<Credential> {
    const values = sshKeyInputSchema.parse(input);
    return this.addSshKey(values, (keyFile) => this.keyTool.generateKey(keyFile, values.name));
  }

  async importSshKey(input: SshKeyImport): Promise<Credential> {
    const { privateKey, passphrase, ...values } = sshKeyImportSchema.parse(input);
    return this.addSshKey(values, (keyFile) => this.keyTool.importKey(keyFile, privateKey, passphrase));
  }

  /** Lets the user pick a private key file and returns its key. Null when the picker is dismissed. */
  async pickPrivateKey(): Promise<{ fileName: string; privateKey: string } | null> {
    const { fileHandoff, fileSystem } = this.core.platform;
    const file = await fileHandoff.pickFile();
    if (!file) return null;
    const notKeyError = new CredentialError('invalidPrivateKey', `${file.name} is not a small text file`);
    try {
      if ((await fileSystem.getTotalSize(file.path)) > MAX_PRIVATE_KEY_LENGTH) throw notKeyError;
      return { fileName: file.name, privateKey: extractPrivateKey(await fileSystem.readText(file.path)) };
    } catch (error) {
      throw isPlatformError(error, 'invalidEncoding') ? notKeyError : error;
    } finally {
      await fileSystem.remove(file.path);
    }
  }

  async updateSshKey(credentialId: string, input: SshKeyInput): Promise<void> {
    await this.applyChange(() => this.updateRow(credentialId, sshKeyInputSchema.parse(input)));
  }

  /** Logs in to `address` (`user@host` or `user@host:port`) with this key alone. Rejects with the reason. */
  async testSshKey(credentialId: string, address: string): Promise<void> {
    const destination = sshAddressSchema.parse(address);
    const host = destination.slice(destination.indexOf('@') + 1);
    this.core.network.assertOnline(host);
    const key = { ...(await this.getCredential(credentialId)), host: '' };
    const { exitCode, stderr } = await withCredentials(
      this.core,
      this.files,
      [key],
      ({ environment, sshArgs }) =>
        this.core.processes.runCommand({
          tool: 'ssh',
          args: [
            ...sshArgs,
            '-o',
            'PreferredAuthentications=publickey',
            '--',
            `ssh://${destination}`,
            'exit',
          ],
          workingDirectory: this.files.directory,
          environment,
          timeoutMs: CONNECTION_TEST_TIMEOUT_MS,
        }),
    );
    if (exitCode !== SSH_FAILURE_EXIT_CODE) return;
    throw (
      classifySshFailure(stderr) ?? new CredentialError('hostUnreachable', `ssh failed: ${stderr}`, { host })
    );
  }

  async deleteCredential(credentialId: string): Promise<void> {
    await this.applyChange(async () => {
      // The secret goes first: after an app kill, the row that remains lets the user delete it again.
      await this.removeSecret(await this.getCredential(credentialId));
      await this.core.database.delete(credentialsTable).where(eq(credentialsTable.id, credentialId));
    });
  }

  private addSshKey(values: SshKeyInput, writeKey: (keyFile: KeyFile) => Promise<void>): Promise<Credential> {
    return this.applyChange(() =>
      withStagingDirectory(this.core, async (stagingDirectory) => {
        const keyFile = { path: join(stagingDirectory, 'key'), passphrase: await this.getKeyPassphrase() };
        await writeKey(keyFile);
        const { publicKey, fingerprint } = await this.keyTool.readPublicKey(keyFile);
        const duplicate = (await this.listCredentials()).find((other) => other.fingerprint === fingerprint);
        if (duplicate) {
          throw new CredentialError('duplicateKey', `${fingerprint} is stored`, {
            name: duplicate.name ?? '',
          });
        }

        const id = this.core.platform.random.createUuid();
        await this.core.platform.fileSystem.move(keyFile.path, this.files.getKeyPath(id));
        return this.insertRow({
          ...values,
          id,
          type: 'ssh_key',
          secretRef: PASSPHRASE_REF,
          publicKey,
          fingerprint,
        });
      }),
    );
  }

  private async getKeyPassphrase(): Promise<string> {
    const { secretStore, random } = this.core.platform;
    const storedPassphrase = await secretStore.getItem(PASSPHRASE_REF);
    if (storedPassphrase !== null) return storedPassphrase;
    const passphrase = Buffer.from(random.getBytes(PASSPHRASE_BYTE_COUNT)).toString('hex');
    await secretStore.setItem(PASSPHRASE_REF, passphrase);
    return passphrase;
  }

  private async assertTokenUnique(credentialId: string, host: string, username: string): Promise<void> {
    const others = (await this.listCredentials()).filter(({ id }) => id !== credentialId);
    if (others.some((other) => other.host === host && other.username === username)) {
      throw new CredentialError('duplicateToken', `A token for ${username} on ${host} is stored`, {
        host,
        username,
      });
    }
  }

  private removeSecret({
    id,
    type,
    secretRef,
  }: Pick<Credential, 'id' | 'type' | 'secretRef'>): Promise<void> {
    const { fileSystem, secretStore } = this.core.platform;
    return type === 'ssh_key'
      ? fileSystem.remove(this.files.getKeyPath(id))
      : secretStore.removeItem(secretRef);
  }

  private async insertRow(
    values: Omit<typeof credentialsTable.$inferInsert, 'createdAt'>,
  ): Promise<Credential> {
    try {
      await this.core.database.insert(credentialsTable).values({ ...values, createdAt: new Date() });
    } catch (error) {
      await this.removeSecret(values);
      throw error;
    }
    return this.getCredential(values.id);
  }

  private async updateRow(credentialId: string, changes: Partial<Credential>): Promise<void> {
    await this.core.database
      .update(credentialsTable)
      .set(changes)
      .where(eq(credentialsTable.id, credentialId));
  }

  private async applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = await this.changeMutex.runExclusive(change);
    this.core.events.emit('dataChanged', { scope: 'credentials' });
    return result;
  }
}
