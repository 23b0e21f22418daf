import { Buffer } from 'buffer';

import type { Platform } from '@/platform/Platform';

const TOKEN_BYTE_COUNT = 32;

/** Each project's bearer token, in the secure store. */
export class AgentTokens {
  constructor(private readonly platform: Pick<Platform, 'secretStore' | 'random'>) {}

  findToken(projectId: string): Promise<string | null> {
    return this.platform.secretStore.getItem(getSecretKey(projectId));
  }

  /** Replaces the project's token. */
  async generateToken(projectId: string): Promise<string> {
    const token = Buffer.from(this.platform.random.getBytes(TOKEN_BYTE_COUNT)).toString('hex');
    await this.platform.secretStore.setItem(getSecretKey(projectId), token);
    return token;
  }

  removeToken(projectId: string): Promise<void> {
    return this.platform.secretStore.removeItem(getSecretKey(projectId));
  }
}

function getSecretKey(projectId: string): string {
  return `agent-token.${projectId}`;
}
