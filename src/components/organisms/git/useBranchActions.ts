import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import type { Branch } from '@/services/git/GitBranches';
import { isGitError } from '@/services/git/GitError';
import { createUnusedNameSchema } from '@/services/git/gitInputs';
import type { Project } from '@/services/projects/Project';

import { useFormDialog } from './useFormDialog';
import { useGitAction } from './useGitAction';
import { useMergeAction } from './useMergeAction';

const exampleBranchName = 'new-feature';

export function useBranchActions(project: Project) {
  const { branches, merges } = useServices().git;
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const toast = useToast();
  const openFormDialog = useFormDialog();
  const runAction = useGitAction(project);
  const runMerge = useMergeAction(project);

  async function requestBranchName() {
    const takenNames = (await branches.listBranches(project)).map(({ name }) => name);
    const values = await openFormDialog({
      title: t('branches.create'),
      message: t('branches.createMessage'),
      confirmLabel: t('branches.createConfirm'),
      schema: z.object({ name: createUnusedNameSchema(takenNames) }),
      initialValues: { name: '' },
      fields: [
        {
          name: 'name',
          label: t('branches.name'),
          placeholder: exampleBranchName,
          isCode: true,
          autoFocus: true,
        },
      ],
      getExplanation: ({ name }) => ({
        term: 'createBranch',
        commands: [gitArgs.createBranch(name.trim() || exampleBranchName)],
      }),
    });
    return values?.name;
  }

  function createBranch() {
    return runAction(async () => {
      const name = await requestBranchName();
      if (name === undefined) return;
      // A separate action, so that a retry does not ask for the name again.
      if (await runAction(() => branches.createBranch(project, name)))
        toast.success(t('branches.switched', { name }));
    });
  }

  function switchBranch(branch: Branch) {
    return runAction(async () => {
      const count = await branches.countUnreferencedCommits(project);
      const isConfirmed =
        count === 0 ||
        (await dialogs.confirm({
          title: t('branches.abandonTitle'),
          message: t('branches.abandonMessage', { count }),
          confirmLabel: t('branches.abandonConfirm'),
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      await branches.switchBranch(project, branch);
      toast.success(t('branches.switched', { name: branch.name }));
    });
  }

  function mergeBranch({ name }: Branch) {
    return runMerge((options) => merges.mergeBranch(project, name, options), t('branches.merged', { name }));
  }

  async function confirmAndDelete(name: string, isForced: boolean): Promise<void> {
    const textKey = isForced ? 'unmerged' : 'regular';
    const isConfirmed = await dialogs.confirm({
      title: t(`branches.deletion.${textKey}.title`, { name }),
      message: t(`branches.deletion.${textKey}.message`),
      confirmLabel: t(`branches.deletion.${textKey}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async () => {
      try {
        await branches.deleteBranch(project, name, { isForced });
        toast.success(t('branches.deleted', { name }));
      } catch (error) {
        if (!isGitError(error, 'branchNotMerged')) throw error;
        await confirmAndDelete(name, true);
      }
    });
  }

  const deleteBranch = ({ name }: Branch) => confirmAndDelete(name, false);
  return { createBranch, switchBranch, mergeBranch, deleteBranch };
}
