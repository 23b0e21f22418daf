import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import type { FileChange } from '@/services/git/parseGitStatus';
import type { Project } from '@/services/projects/Project';

import { splitPath } from './FileRow';
import type { MenuAction } from './useActionMenu';
import { useGitAction } from './useGitAction';

export type ChangeArea = 'staged' | 'unstaged';

/** `onSelect` resolves to whether the file changed its area. */
type FileAction = Omit<MenuAction, 'onSelect'> & { onSelect: () => Promise<boolean> };

/** Returns a function that lists what can be done with a changed file, the main action first. */
export function useFileActions(
  project: Project,
): (area: ChangeArea, file: FileChange) => [FileAction, ...FileAction[]] {
  const { changes } = useServices().git;
  const { t } = useTranslation('git');
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useGitAction(project);

  async function discardFile(file: FileChange): Promise<boolean> {
    const { name } = splitPath(file.path);
    const textKey = file.kind === 'untracked' ? 'untracked' : 'tracked';
    const isConfirmed = await dialogs.confirm({
      title: t(`discard.${textKey}.title`, { name }),
      message: t(`discard.${textKey}.message`),
      confirmLabel: t(`discard.${textKey}.confirm`),
      isDestructive: true,
    });
    const isDiscarded = isConfirmed && (await runAction(() => changes.discardFile(project, file)));
    if (isDiscarded) toast.success(t(`discard.${textKey}.done`, { name }));
    return isDiscarded;
  }

  return (area, file) => {
    if (area === 'staged') {
      const onSelect = () => runAction(() => changes.unstageFiles(project, [file]));
      return [
        { term: 'unstage', label: t('changes.unstage'), commands: [gitArgs.unstage([file])], onSelect },
      ];
    }
    const stageAction: FileAction = {
      term: 'stage',
      label: t('changes.stage'),
      commands: [gitArgs.stage(file)],
      onSelect: () => runAction(() => changes.stageFile(project, file)),
    };
    // Git discards nothing inside a submodule or another nested repository.
    if (file.isSubmodule || file.path.endsWith('/')) return [stageAction];
    return [
      stageAction,
      {
        term: 'discard',
        label: t('changes.discard'),
        isDestructive: true,
        commands: [gitArgs.discard(file)],
        onSelect: () => discardFile(file),
      },
    ];
  };
}
