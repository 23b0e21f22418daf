import type { TFunction } from 'i18next';
import Cloud from 'lucide-react-native/icons/cloud';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { useRemotes, useTransfer } from '@/hooks/useGit';
import { useIsOnline } from '@/hooks/useIsOnline';
import { gitArgs } from '@/services/git/gitArgs';
import type { GitStatus } from '@/services/git/GitChanges';
import type { Remote } from '@/services/git/gitInputs';
import { DEFAULT_REMOTE_NAME, findDefaultRemote } from '@/services/git/GitRemotes';
import { getPullSource, isSettingUpstream } from '@/services/git/GitSync';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { SyncButton } from './SyncButton';
import { TransferCard } from './TransferCard';
import { type SyncKind, useSyncActions } from './useSyncActions';

type Props = { project: Project; status: GitStatus };

const syncKinds = ['fetch', 'pull', 'push'] as const;

/** Fetch, Pull and Push, above the running transfer or the branch's distance from its upstream. */
export function SyncBar({ project, status }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const transfer = useTransfer(project.id);
  const { data: remotes } = useRemotes(project);
  const { syncBranch } = useSyncActions(project, status);
  const commands = getSyncCommands(remotes ?? [], status);
  const summary = [...(isOnline ? [] : [t('sync.offline')]), ...describeUpstream(t, status, remotes)];

  return (
    <>
      <View style={styles.buttons}>
        {syncKinds.map((kind) => (
          <SyncButton
            key={kind}
            kind={kind}
            command={commands[kind]}
            isDisabled={!remotes || transfer !== undefined}
            onPress={() => syncBranch(kind, remotes ?? [])}
          />
        ))}
      </View>
      {transfer ? (
        <TransferCard transferKey={project.id} transfer={transfer} />
      ) : (
        <View style={styles.summary}>
          <Icon icon={isOnline ? Cloud : WifiOff} size={15} color={isOnline ? 'textTertiary' : 'warning'} />
          <Text
            variant="caption"
            color={isOnline ? 'textTertiary' : 'warning'}
            numberOfLines={2}
            style={styles.summaryText}
          >
            {summary.join(' · ')}
          </Text>
        </View>
      )}
    </>
  );
}

function getSyncCommands(remotes: Remote[], { branchName, upstream }: GitStatus): Record<SyncKind, string[]> {
  const remote = findDefaultRemote(remotes, upstream) ?? { name: DEFAULT_REMOTE_NAME, url: '' };
  const branch = { branchName: branchName ?? 'HEAD', upstream };
  return {
    fetch: gitArgs.fetch(remote.name),
    pull: gitArgs.pull(remote.name, getPullSource(remote, branch).slice(remote.name.length + 1)),
    push: gitArgs.push(remote.name, branch.branchName, {
      isSettingUpstream: isSettingUpstream(remote, branch),
    }),
  };
}

function describeUpstream(t: TFunction<'git'>, status: GitStatus, remotes: Remote[] | undefined): string[] {
  const { branchName, upstream, divergence } = status;
  if (!remotes) return [];
  if (remotes.length === 0) return [t('sync.noRemote')];
  if (branchName === null) return [t('branches.detached')];
  if (upstream === null || divergence === null) return [t('sync.notPublished')];
  return [...describeDivergence(t, divergence), upstream];
}

export function describeDivergence(
  t: TFunction<'git'>,
  { aheadCount, behindCount }: NonNullable<GitStatus['divergence']>,
): string[] {
  if (aheadCount === 0 && behindCount === 0) return [t('sync.upToDate')];
  return [
    ...(aheadCount > 0 ? [t('sync.ahead', { count: aheadCount })] : []),
    ...(behindCount > 0 ? [t('sync.behind', { count: behindCount })] : []),
  ];
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 17,
    paddingHorizontal: spacing.xs,
  },
  summaryText: { flex: 1 },
}));
