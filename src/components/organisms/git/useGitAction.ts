import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useTrustGate } from '@/components/organisms/common/useTrustGate';
import { useAuthenticationRecovery } from '@/components/organisms/credentials/useAuthenticationRecovery';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { GitError, isGitError } from '@/services/git/GitError';
import type { Project } from '@/services/projects/Project';
import { ProjectError } from '@/services/projects/ProjectError';

import { useIdentityDialog } from './useIdentityDialog';

/** Resolves to whether the action ran to its end. A failure has been shown by then. */
type RunGitAction = (action: () => Promise<unknown>) => Promise<boolean>;

/** When an action needs something from the user (trust, an author, a host key), asks for it and tries again. */
export function useGitAction(project: Project): RunGitAction {
  const { git } = useServices();
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const requestTrust = useTrustGate();
  const requestIdentity = useIdentityDialog();
  const withAuthenticationRecovery = useAuthenticationRecovery();

  async function requestUnlock(error: GitError): Promise<boolean> {
    const message = getErrorMessage(error);
    const isConfirmed = await dialogs.confirm({
      title: t('lock.title'),
      message,
      confirmLabel: t('lock.remove'),
    });
    if (isConfirmed) await git.removeLockFile(project, String(error.parameters.lockPath));
    return isConfirmed;
  }

  /** Resolves to whether the cause was removed. Rethrows an error that no question can fix. */
  async function recoverFromError(error: unknown): Promise<boolean> {
    if (error instanceof ProjectError && error.code === 'notTrusted') return requestTrust(project.id);
    if (isGitError(error, 'identityMissing')) return requestIdentity();
    if (isGitError(error, 'repositoryLocked')) return requestUnlock(error);
    throw error;
  }

  async function runWithRecovery(action: () => Promise<unknown>): Promise<boolean> {
    try {
      return await withAuthenticationRecovery(action);
    } catch (error) {
      return (await recoverFromError(error)) && runWithRecovery(action);
    }
  }

  return (action) =>
    runWithRecovery(action).catch(async (error: unknown) => {
      // Git's own explanation can run to several lines, which a toast would hide too soon.
      if (error instanceof GitError)
        await dialogs.alert({ title: t('failureTitle'), message: getErrorMessage(error) });
      else showError(error);
      return false;
    });
}
