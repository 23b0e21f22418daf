import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { readTextIfExists } from '../core/files';

type ScriptName = 'git-credential.sh' | 'ssh-askpass.sh' | 'encrypt-key.sh';

/** Where the encrypted SSH keys, known_hosts and the helper scripts are. */
export class CredentialFiles {
  readonly directory: string;
  readonly keyDirectory: string;
  readonly knownHostsPath: string;
  private readonly installedScripts = new Set<ScriptName>();

  constructor(private readonly core: CoreServices) {
    this.directory = join(core.platform.config.dataDirectory, 'credentials');
    this.keyDirectory = join(this.directory, 'keys');
    this.knownHostsPath = join(this.directory, 'known_hosts');
  }

  getKeyPath(credentialId: string): string {
    return join(this.keyDirectory, credentialId);
  }

  /** Copies a bundled script to where it can be executed, and returns its path. */
  async installScript(name: ScriptName): Promise<string> {
    const { bundledAssets, fileSystem } = this.core.platform;
    const scriptPath = join(this.directory, name);
    if (this.installedScripts.has(name)) return scriptPath;

    // Android has no /bin/bash.
    const shebang = `#!${this.core.processes.getToolPath('bash')}`;
    const script = (await bundledAssets.readText(`askpass/${name}`)).replace(/^#!.*/, () => shebang);
    if ((await readTextIfExists(fileSystem, scriptPath)) !== script)
      await fileSystem.writeText(scriptPath, script);
    await fileSystem.setMode(scriptPath, 0o700);
    this.installedScripts.add(name);
    return scriptPath;
  }
}
