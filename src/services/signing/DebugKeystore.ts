import { Mutex } from 'async-mutex';
import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { pathExists } from '../core/files';
import { withStagingDirectory } from '../core/staging';
import type { KeyRequest } from './keyRequest';
import type { Keytool } from './Keytool';

// The values that the Android Gradle plugin uses for its own debug key.
const DEBUG_KEY_REQUEST: KeyRequest = {
  alias: 'androiddebugkey',
  password: 'android',
  certCN: 'Android Debug',
  validYears: 30,
};

export interface DebugKey {
  keystorePath: string;
  alias: string;
  password: string;
  sha256: string;
}

/** The device's debug key. It is at Gradle's default path, so a build in the terminal is signed with it too. */
export class DebugKeystore {
  private readonly keystorePath: string;
  private readonly creationMutex = new Mutex();
  private fingerprint: { modifiedAtMs: number | undefined; sha256: string } | null = null;

  constructor(
    private readonly core: CoreServices,
    private readonly keytool: Keytool,
  ) {
    this.keystorePath = join(core.platform.toolchain.layout.homeDirectory, '.android', 'debug.keystore');
  }

  async createIfMissing(): Promise<void> {
    const { fileSystem } = this.core.platform;
    await this.creationMutex.runExclusive(async () => {
      if (await pathExists(fileSystem, this.keystorePath)) return;
      await withStagingDirectory(this.core, async (stagingDirectory) => {
        const stagedPath = join(stagingDirectory, 'debug.keystore');
        await this.keytool.generateKeystore(stagedPath, DEBUG_KEY_REQUEST);
        await fileSystem.move(stagedPath, this.keystorePath);
      });
    });
  }

  async getKey(): Promise<DebugKey> {
    await this.createIfMissing();
    const { keystorePath } = this;
    const { alias, password } = DEBUG_KEY_REQUEST;
    const modifiedAtMs = (await this.core.platform.fileSystem.getStat(keystorePath))?.modifiedAtMs;
    if (!this.fingerprint || this.fingerprint.modifiedAtMs !== modifiedAtMs) {
      const [{ sha256 }] = await this.keytool.listEntries(keystorePath, password);
      this.fingerprint = { modifiedAtMs, sha256 };
    }
    return { keystorePath, alias, password, sha256: this.fingerprint.sha256 };
  }
}
