import Cloud from 'lucide-react-native/icons/cloud';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Row } from '@/components/molecules/Row';
import { StateMessage } from '@/components/molecules/StateMessage';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useBranches } from '@/hooks/useGit';
import { gitArgs } from '@/services/git/gitArgs';
import { type Branch, listSwitchTargets } from '@/services/git/GitBranches';
import type { GitStatus } from '@/services/git/GitChanges';
import type { Project } from '@/services/projects/Project';

import { createGroup, GroupedList } from './GroupedList';
import { ListHeading } from './ListHeading';
import { describeDivergence } from './SyncBar';
import { type MenuAction, useActionMenu } from './useActionMenu';
import { useBranchActions } from './useBranchActions';

type Props = { project: Project; status: GitStatus };

export function BranchesTab({ project, status }: Props) {
  const { t } = useTranslation('git');
  const { formatRelativeTime } = useFormatters();
  const query = useBranches(project);
  const openActionMenu = useActionMenu();
  const { createBranch, switchBranch, mergeBranch, deleteBranch } = useBranchActions(project);

  function listActions(branch: Branch): MenuAction[] {
    const actions: MenuAction[] = [
      {
        term: 'switchBranch',
        label: t('branches.switch'),
        commands: [gitArgs.switchBranch(branch)],
        onSelect: () => switchBranch(branch),
      },
      {
        term: 'merge',
        label: t('branches.mergeInto', { name: status.branchName ?? 'HEAD' }),
        commands: [gitArgs.merge(branch.name)],
        onSelect: () => mergeBranch(branch),
      },
    ];
    if (branch.isRemote) return actions;
    const commands = [gitArgs.deleteBranch(branch.name, { isForced: false })];
    const onSelect = () => deleteBranch(branch);
    return [
      ...actions,
      { term: 'deleteBranch', label: t('branches.delete'), isDestructive: true, commands, onSelect },
    ];
  }

  function renderBranch(branch: Branch) {
    const { name, isCurrent, isRemote, upstream, committedAt, subject } = branch;
    const details = upstream === null ? [subject] : describeDivergence(t, branch);
    return (
      <Row
        icon={isRemote ? Cloud : GitBranch}
        iconTone={isCurrent ? 'highlight' : 'neutral'}
        title={name}
        subtitle={[formatRelativeTime(committedAt), ...details].join(' · ')}
        numberOfLines={1}
        accessory={isCurrent && <Badge tone="highlight" label={t('branches.current')} />}
        hasChevron={!isCurrent}
        onPress={isCurrent ? undefined : () => openActionMenu(name, listActions(branch))}
      />
    );
  }

  const localHeading = (
    <ListHeading
      title={t('branches.local')}
      explanation={{ term: 'createBranch', commands: [['branch']] }}
      action={{ label: t('branches.create'), icon: Plus, onPress: () => void createBranch() }}
    />
  );
  const remoteHeading = (
    <ListHeading
      title={t('branches.remote')}
      explanation={{ term: 'fetch', commands: [['branch', '--remotes']] }}
    />
  );
  const emptyState = (
    <StateMessage
      icon={GitBranch}
      title={t('branches.emptyTitle')}
      message={t('branches.emptyMessage', { name: status.branchName ?? 'HEAD' })}
    />
  );
  const row = { getKey: ({ name }: Branch) => name, render: renderBranch };

  return (
    <QueryState query={query}>
      {(branches) => {
        const targets = listSwitchTargets(branches);
        return (
          <GroupedList
            header={targets.length === 0 ? emptyState : undefined}
            groups={[
              createGroup(
                'local',
                localHeading,
                targets.filter(({ isRemote }) => !isRemote),
                row,
              ),
              createGroup(
                'remote',
                remoteHeading,
                targets.filter(({ isRemote }) => isRemote),
                row,
              ),
            ]}
          />
        );
      }}
    </QueryState>
  );
}
