import { Mutex } from 'async-mutex';
import { join } from 'pathe';

import type { PickedFile } from '@/platform/handoff';

import type { CoreServices } from '../core/CoreServices';
import { pathExists } from '../core/files';
import { withStagingDirectory } from '../core/staging';
import { exportFile } from '../handoff/exportFile';
import type { ProjectService } from '../projects/ProjectService';
import { type ArtifactFormat, ArtifactSigner, type SignOptions } from './ArtifactSigner';
import { type DebugKey, DebugKeystore } from './DebugKeystore';
import { KeyRepository } from './KeyRepository';
import { isAliasTaken, type KeyRequest, keyRequestSchema } from './keyRequest';
import { Keytool, toSinglePassword } from './Keytool';
import type { KeystoreEntry } from './keytoolOutput';
import { isSigningError, SigningError } from './SigningError';
import { isExpired, type KeyPasswords, type KeyStatus, type SigningKey } from './SigningKey';

const MAX_KEYSTORE_BYTES = 5_000_000;

interface Dependencies extends CoreServices {
  projects: ProjectService;
}

/** The user's signing keys, the device's debug key, and signing with them. */
export class SigningService {
  private readonly keytool: Keytool;
  private readonly repository: KeyRepository;
  private readonly debugKeystore: DebugKeystore;
  private readonly signer: ArtifactSigner;
  /** Serializes additions, so that a duplicate check stays true until its key is stored. */
  private readonly additionMutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {
    this.keytool = new Keytool(dependencies.processes);
    this.repository = new KeyRepository(dependencies);
    this.debugKeystore = new DebugKeystore(dependencies, this.keytool);
    this.signer = new ArtifactSigner(dependencies.processes, dependencies.platform.fileSystem);
  }

  initialize(): Promise<void> {
    return this.repository.purgeIncompleteKeys();
  }

  /** Newest first. */
  listKeys(): Promise<SigningKey[]> {
    return this.repository.listKeys();
  }

  async getKey(keyId: string): Promise<SigningKey> {
    const key = await this.repository.findKey(keyId);
    if (!key) throw new SigningError('keyNotFound', `No signing key has id ${keyId}`);
    return key;
  }

  async createKey(uncheckedRequest: KeyRequest): Promise<SigningKey> {
    const { data: request, error } = keyRequestSchema.safeParse(uncheckedRequest);
    if (error) throw new SigningError('invalidRequest', `Invalid key request: ${error.issues[0]?.message}`);

    return this.additionMutex.runExclusive(async () => {
      await this.assertAliasAvailable(request.alias);
      return withStagingDirectory(this.dependencies, async (stagingDirectory) => {
        const keystorePath = join(stagingDirectory, 'new.keystore');
        await this.keytool.generateKeystore(keystorePath, request);
        const [entry] = await this.keytool.listEntries(keystorePath, request.password);
        const access = { keystorePath, alias: entry.alias, ...toSinglePassword(request.password) };
        return this.repository.addKey(entry, 'created', access);
      });
    });
  }

  /** Null when the user dismisses the picker. The caller passes the file to `discardKeystoreFile` afterwards. */
  async pickKeystoreFile(): Promise<PickedFile | null> {
    const { fileHandoff, fileSystem } = this.dependencies.platform;
    const file = await fileHandoff.pickFile();
    if (file && (await fileSystem.getTotalSize(file.path)) > MAX_KEYSTORE_BYTES) {
      await this.discardKeystoreFile(file);
      throw new SigningError('notAKeystore', `${file.name} exceeds ${MAX_KEYSTORE_BYTES} bytes`);
    }
    return file;
  }

  discardKeystoreFile(file: PickedFile): Promise<void> {
    return this.dependencies.platform.fileSystem.remove(file.path);
  }

  /** The keys that a PKCS12 or JKS file offers for import. */
  listKeystoreEntries(keystorePath: string, storePassword: string) {
    return this.keytool.listEntries(keystorePath, storePassword);
  }

  /** Importing a certificate that Pipit already has renews that key's file and passwords, and adds no key. */
  async importKey(keystorePath: string, entry: KeystoreEntry, passwords: KeyPasswords): Promise<SigningKey> {
    const access = { ...passwords, keystorePath, alias: entry.alias };
    await this.keytool.verifyPasswords(access);

    return this.additionMutex.runExclusive(async () => {
      const existingKey = (await this.listKeys()).find(({ sha256 }) => sha256 === entry.sha256);
      if (!existingKey) return this.repository.addKey(entry, 'imported', access);
      await this.repository.saveKeystore(existingKey, access);
      await this.repository.updateKey(existingKey.id, { ...entry, origin: 'imported' });
      return this.getKey(existingKey.id);
    });
  }

  /** Stores the passwords of a `locked` key again, after testing them. */
  async unlockKey(keyId: string, passwords: KeyPasswords): Promise<void> {
    const key = await this.getKey(keyId);
    const keystorePath = this.repository.getKeystorePath(keyId);
    await this.keytool.verifyPasswords({ ...passwords, keystorePath, alias: key.alias });
    await this.repository.savePasswords(key, passwords);
  }

  /** Copies the keystore, still encrypted, to Downloads. Returns where it went. */
  async exportKeystore(keyId: string): Promise<string> {
    const { alias, storeType } = await this.getKey(keyId);
    const location = await exportFile(this.dependencies.platform, {
      path: this.repository.getKeystorePath(keyId),
      fileName: `${alias.replace(/[/\\:*?"<>|]/g, '_')}-keystore.${storeType === 'PKCS12' ? 'p12' : 'jks'}`,
      mimeType: 'application/octet-stream',
    });
    await this.repository.updateKey(keyId, { exportedAt: new Date() });
    return location;
  }

  /** Also unlinks the key from its projects. */
  async deleteKey(keyId: string): Promise<void> {
    await this.repository.deleteKey(await this.getKey(keyId));
  }

  createDebugKeyIfMissing(): Promise<void> {
    return this.debugKeystore.createIfMissing();
  }

  /** The device's debug key, created on first use. Its conventional password is no secret. */
  getDebugKey(): Promise<DebugKey> {
    return this.debugKeystore.getKey();
  }

  /** Tests the stored passwords and the validity period. */
  async checkKey(keyId: string): Promise<KeyStatus> {
    const key = await this.repository.findKey(keyId);
    const keystorePath = this.repository.getKeystorePath(keyId);
    if (!key || !(await pathExists(this.dependencies.platform.fileSystem, keystorePath))) return 'missing';
    if (isExpired(key)) return 'expired';
    const access = await this.repository.getKeyAccess(key);
    if (!access) return 'locked';
    try {
      await this.keytool.verifyPasswords(access);
      return 'usable';
    } catch (error) {
      if (isSigningError(error, 'wrongStorePassword', 'wrongKeyPassword')) return 'locked';
      if (isSigningError(error, 'notAKeystore')) return 'missing';
      throw error;
    }
  }

  /** Signs the file in place, replacing the debug signature. Rejects with a `SigningError`. */
  async signArtifact(path: string, format: ArtifactFormat, keyId: string, options: SignOptions) {
    const key = await this.getKey(keyId);
    const access = await this.repository.getKeyAccess(key);
    if (!access) {
      throw new SigningError('keyLocked', `The secure store has no passwords for key ${keyId}`, {
        alias: key.alias,
      });
    }
    await this.signer.signArtifact(path, format, access, options);
  }

  /** The SHA-256 of each signer's certificate, in the format of `SigningKey.sha256`. */
  listSigners(path: string, format: ArtifactFormat, signal?: AbortSignal): Promise<string[]> {
    return this.signer.listSigners(path, format, signal);
  }

  private async assertAliasAvailable(alias: string): Promise<void> {
    const existingAliases = (await this.listKeys()).map((key) => key.alias);
    if (isAliasTaken(alias, existingAliases)) {
      throw new SigningError('aliasTaken', `A signing key with alias ${alias} exists`, { alias });
    }
  }
}
