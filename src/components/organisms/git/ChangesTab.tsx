import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import type { GitStatus } from '@/services/git/GitChanges';
import type { LineStats } from '@/services/git/parseFileStats';
import type { FileChange } from '@/services/git/parseGitStatus';
import type { Project } from '@/services/projects/Project';

import { ConflictRow } from './ConflictRow';
import { FileRow } from './FileRow';
import { gitRoutes } from './gitRoutes';
import { createGroup, GroupedList } from './GroupedList';
import { HeadNotice } from './HeadNotice';
import { ListHeading } from './ListHeading';
import { termIcons } from './terms';
import { useActionMenu } from './useActionMenu';
import { type ChangeArea, useFileActions } from './useFileActions';
import { useGitAction } from './useGitAction';

type Props = {
  project: Project;
  status: GitStatus;
  lineStats: Record<ChangeArea, Map<string, LineStats>> | undefined;
};

export function ChangesTab({ project, status, lineStats }: Props) {
  const { changes } = useServices().git;
  const { t } = useTranslation('git');
  const runAction = useGitAction(project);
  const getFileActions = useFileActions(project);
  const openActionMenu = useActionMenu();
  const { conflicts } = status;

  function renderFile(area: ChangeArea, file: FileChange) {
    const actions = getFileActions(area, file);
    const [{ term, onSelect }] = actions;
    const label = t(area === 'staged' ? 'changes.unstageFile' : 'changes.stageFile', { path: file.path });
    return (
      <FileRow
        file={file}
        lineStats={lineStats?.[area].get(file.path)}
        onPress={() =>
          router.navigate(gitRoutes.diff(project.id, { source: area, file }), { inTransition: true })
        }
        onLongPress={() => openActionMenu(file.path, actions)}
        // The key keeps a recycled row from inheriting another file's busy state.
        trailing={
          <IconButton
            key={label}
            variant="filled"
            size="small"
            icon={termIcons[term]}
            label={label}
            onPress={onSelect}
          />
        }
      />
    );
  }

  const conflictsHeading = (
    <ListHeading
      title={t('conflicts.title')}
      explanation={{ term: 'conflict', commands: [['diff', '--name-only', '--diff-filter=U']] }}
    />
  );
  const stagedHeading = (
    <ListHeading
      title={t('changes.staged')}
      explanation={{ term: 'unstage', commands: [gitArgs.unstageAll(conflicts)] }}
      action={{
        label: t('changes.unstageAll'),
        onPress: () => runAction(() => changes.unstageAll(project, conflicts)),
      }}
    />
  );
  const unstagedHeading = (
    <ListHeading
      title={t('changes.unstaged')}
      explanation={{ term: 'stage', commands: [gitArgs.stageAll(conflicts)] }}
      action={{
        label: t('changes.stageAll'),
        onPress: () => runAction(() => changes.stageAll(project, conflicts)),
      }}
    />
  );
  const emptyState = (
    <StateMessage icon={CircleCheck} title={t('changes.emptyTitle')} message={t('changes.emptyMessage')} />
  );

  return (
    <GroupedList
      header={<HeadNotice project={project} status={status} />}
      footer={status.changeCount === 0 && !status.operation ? emptyState : undefined}
      groups={[
        createGroup('conflicts', conflictsHeading, conflicts, {
          getKey: getPath,
          render: (conflict) => (
            <ConflictRow project={project} conflict={conflict} operation={status.operation} />
          ),
        }),
        createGroup('staged', stagedHeading, status.staged, {
          getKey: getPath,
          render: (file) => renderFile('staged', file),
        }),
        createGroup('unstaged', unstagedHeading, status.unstaged, {
          getKey: getPath,
          render: (file) => renderFile('unstaged', file),
        }),
      ]}
    />
  );
}

function getPath({ path }: { path: string }): string {
  return path;
}
