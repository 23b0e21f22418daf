// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';

interface Dependencies extends CoreServices {}

export class CredentialService {
  constructor(readonly dependencies: Dependencies) {}

  /**
   * Runs `task` with the environment that lets one git or ssh process use the stored credentials through askpass,
   * and the secrets to mask in its output. `sshArgs` go before the arguments of a direct ssh call.
   */
  async withAuthentication<Result>(
    task: (authentication: {
      environment: Record<string, string>;
      sshArgs: string[];
      secrets: string[];
    }) => Promise<Result>,
  ): Promise<Result> {
    return task({ environment: {}, sshArgs: [], secrets: [] });
  }
}
