import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { isGitError } from '@/services/git/GitError';
import type { MergeOptions, MergeOutcome } from '@/services/git/GitMerges';
import type { Project } from '@/services/projects/Project';

import { useGitAction } from './useGitAction';

type Merge = (options: MergeOptions) => Promise<MergeOutcome>;

/** Returns a function that runs a merge or a pull and reports its outcome. */
export function useMergeAction(project: Project): (merge: Merge, successMessage: string) => Promise<boolean> {
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useGitAction(project);

  async function mergeWithConfirmation(merge: Merge): Promise<MergeOutcome | null> {
    try {
      return await merge({ isUnrelatedAllowed: false });
    } catch (error) {
      if (!isGitError(error, 'unrelatedHistories')) throw error;
      const isConfirmed = await dialogs.confirm({
        title: t('merge.unrelatedTitle'),
        message: t('errors.unrelatedHistories'),
        confirmLabel: t('merge.unrelatedConfirm'),
      });
      return isConfirmed ? merge({ isUnrelatedAllowed: true }) : null;
    }
  }

  return (merge, successMessage) =>
    runAction(async () => {
      const outcome = await mergeWithConfirmation(merge);
      if (outcome === 'merged') toast.success(successMessage);
      else if (outcome !== null) toast.info(t(`merge.outcomes.${outcome}`));
    });
}
