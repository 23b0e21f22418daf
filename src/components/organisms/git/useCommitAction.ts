import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { findSigningFiles } from '@/services/git/GitChanges';
import type { Project } from '@/services/projects/Project';

import { useGitAction } from './useGitAction';

/** Returns a function that commits, after a warning about signing files. It resolves to whether it committed. */
export function useCommitAction(project: Project): (message: string) => Promise<boolean> {
  const { changes } = useServices().git;
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const runAction = useGitAction(project);

  /** Resolves to whether the commit may go ahead. */
  async function reviewSigningFiles(): Promise<boolean> {
    const signingFiles = findSigningFiles((await changes.getStatus(project))?.staged ?? []);
    if (signingFiles.length === 0) return true;
    const choice = await dialogs.choose({
      title: t('commit.signingTitle'),
      message: t('commit.signingMessage', { paths: signingFiles.map(({ path }) => path).join('\n') }),
      choices: [
        { value: 'unstage', label: t('commit.signingUnstage') },
        { value: 'commit', label: t('commit.signingCommit') },
      ],
    });
    if (choice === 'unstage') await runAction(() => changes.unstageFiles(project, signingFiles));
    return choice === 'commit';
  }

  return async (message) => {
    const isApproved = await reviewSigningFiles().catch(showError);
    const isCommitted =
      isApproved === true && (await runAction(() => changes.commitChanges(project, message)));
    if (isCommitted) toast.success(t('commit.done'));
    return isCommitted;
  };
}
