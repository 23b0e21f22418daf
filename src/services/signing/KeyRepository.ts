import { and, desc, eq } from 'drizzle-orm';
import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';
import type { KeystoreEntry } from './keytoolOutput';
import { signingKeysTable } from './schema';
import type { KeyAccess, KeyPasswords, SigningKey } from './SigningKey';

/** Keeps a key's three parts together: its row, its keystore file and its passwords in the secure store. */
export class KeyRepository {
  constructor(private readonly dependencies: CoreServices & { projects: ProjectService }) {}

  /** Newest first. */
  listKeys(): Promise<SigningKey[]> {
    return this.selectKeys().where(eq(signingKeysTable.isComplete, true));
  }

  async findKey(keyId: string): Promise<SigningKey | null> {
    const [key] = await this.selectKeys().where(
      and(eq(signingKeysTable.id, keyId), eq(signingKeysTable.isComplete, true)),
    );
    return key ?? null;
  }

  getKeystorePath(keyId: string): string {
    return join(this.dependencies.directories.keystores, `${keyId}.keystore`);
  }

  /** Null when the secure store no longer has the passwords. */
  async getKeyAccess({ id, alias, passwordRef }: SigningKey): Promise<KeyAccess | null> {
    const passwordsJson = await this.dependencies.platform.secretStore.getItem(passwordRef);
    if (passwordsJson === null) return null;
    return { ...(JSON.parse(passwordsJson) as KeyPasswords), alias, keystorePath: this.getKeystorePath(id) };
  }

  /** Stores a copy of the keystore that `access` names. */
  async addKey(entry: KeystoreEntry, origin: SigningKey['origin'], access: KeyAccess): Promise<SigningKey> {
    const { database, platform } = this.dependencies;
    const id = platform.random.createUuid();
    const key = {
      ...entry,
      origin,
      id,
      passwordRef: `signing-key.${id}`,
      isComplete: false,
      createdAt: new Date(),
      exportedAt: null,
    };
    await database.insert(signingKeysTable).values(key);
    try {
      await this.saveKeystore(key, access);
      await this.updateKey(key.id, { isComplete: true });
    } catch (error) {
      await this.purgeKey(key);
      throw error;
    }
    return { ...key, isComplete: true };
  }

  async saveKeystore(key: SigningKey, access: KeyAccess): Promise<void> {
    const { fileSystem } = this.dependencies.platform;
    await fileSystem.writeBytes(
      this.getKeystorePath(key.id),
      await fileSystem.readBytes(access.keystorePath),
    );
    await this.savePasswords(key, access);
  }

  async savePasswords(key: SigningKey, { storePassword, keyPassword }: KeyPasswords): Promise<void> {
    const { platform, events } = this.dependencies;
    await platform.secretStore.setItem(key.passwordRef, JSON.stringify({ storePassword, keyPassword }));
    events.emit('dataChanged', { scope: 'signingKeys' });
  }

  async updateKey(keyId: string, changes: Partial<SigningKey>): Promise<void> {
    const { database, events } = this.dependencies;
    await database.update(signingKeysTable).set(changes).where(eq(signingKeysTable.id, keyId));
    events.emit('dataChanged', { scope: 'signingKeys' });
  }

  async deleteKey(key: SigningKey): Promise<void> {
    await this.updateKey(key.id, { isComplete: false });
    await this.purgeKey(key);
  }

  /** Finishes a deletion, or undoes an addition, that an app kill interrupted. */
  async purgeIncompleteKeys(): Promise<void> {
    for (const key of await this.selectKeys().where(eq(signingKeysTable.isComplete, false))) {
      await this.purgeKey(key);
    }
  }

  private async purgeKey({ id: keyId, passwordRef }: SigningKey): Promise<void> {
    const { database, platform, projects } = this.dependencies;
    for (const project of await projects.listProjects()) {
      if (project.signingKeyId === keyId) await projects.linkSigningKey(project.id, null);
    }
    await platform.secretStore.removeItem(passwordRef);
    await platform.fileSystem.remove(this.getKeystorePath(keyId));
    await database.delete(signingKeysTable).where(eq(signingKeysTable.id, keyId));
  }

  private selectKeys() {
    return this.dependencies.database
      .select()
      .from(signingKeysTable)
      .orderBy(desc(signingKeysTable.createdAt));
  }
}
