// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { ProjectService } from '../projects/ProjectService';

export interface SigningKey {
  id: string;
  alias: string;
  certCN: string;
  /** Uppercase hexadecimal with colons, as keytool prints it. */ sha256: string;
  validUntil: Date;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
}

export class SigningService {
  constructor(readonly dependencies: Dependencies) {}

  async initialize(): Promise<void> {}
  async listKeys(): Promise<SigningKey[]> {
    return [];
  }
  async createKey(request: {
    alias: string;
    password: string;
    validYears: number;
    certCN: string;
  }): Promise<SigningKey> {
    throw new Error('SKELETON');
  }
  /** The device's debug key, created on first use. Its conventional password is no secret. */
  async getDebugKey(): Promise<{ keystorePath: string; alias: string; password: string; sha256: string }> {
    throw new Error('SKELETON');
  }
  /** Tests the stored passwords and the validity period. */
  async checkKey(keyId: string): Promise<'usable' | 'locked' | 'expired' | 'missing'> {
    throw new Error('SKELETON');
  }
  /** Signs the file in place, replacing the debug signature. `onOutput` gets masked text. Rejects with a SigningError. */
  async signArtifact(
    artifactPath: string,
    format: 'apk' | 'aab',
    keyId: string,
    options: { signal?: AbortSignal; onOutput?: (text: string) => void },
  ): Promise<void> {
    throw new Error('SKELETON');
  }
  /** The SHA-256 of each signer's certificate, in the format of `SigningKey.sha256`. */
  async listSigners(artifactPath: string, format: 'apk' | 'aab', signal?: AbortSignal): Promise<string[]> {
    throw new Error('SKELETON');
  }
}
