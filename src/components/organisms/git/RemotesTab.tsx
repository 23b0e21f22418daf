import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { StateMessage } from '@/components/molecules/StateMessage';
import { QueryState } from '@/components/organisms/common/QueryState';
import { credentialRoutes } from '@/components/organisms/credentials/credentialRoutes';
import { useRemotes } from '@/hooks/useGit';
import { gitArgs } from '@/services/git/gitArgs';
import type { GitStatus } from '@/services/git/GitChanges';
import type { Remote } from '@/services/git/gitInputs';
import { DEFAULT_REMOTE_NAME } from '@/services/git/GitRemotes';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { ExplainedButton } from './ExplainedButton';
import { createGroup, GroupedList } from './GroupedList';
import { ListHeading } from './ListHeading';
import { termIcons } from './terms';
import { type MenuAction, useActionMenu } from './useActionMenu';
import { EXAMPLE_REMOTE_URL, useRemoteDialogs } from './useRemoteDialogs';
import { useSyncActions } from './useSyncActions';

type Props = { project: Project; status: GitStatus };

const exampleCommand = gitArgs.addRemote({ name: DEFAULT_REMOTE_NAME, url: EXAMPLE_REMOTE_URL });

export function RemotesTab({ project, status }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const query = useRemotes(project);
  const openActionMenu = useActionMenu();
  const { addRemote, editRemote, removeRemote } = useRemoteDialogs(project);
  const { fetchRemote } = useSyncActions(project, status);
  const addAction = { label: t('remotes.add'), icon: Plus, onPress: () => void addRemote(query.data ?? []) };

  function renderRemote(remote: Remote) {
    const actions: MenuAction[] = [
      {
        term: 'fetch',
        label: t('sync.fetch'),
        commands: [gitArgs.fetch(remote.name)],
        onSelect: () => fetchRemote(remote),
      },
      {
        term: 'editRemote',
        label: t('remotes.edit'),
        commands: [gitArgs.setRemoteUrl(remote)],
        onSelect: () => editRemote(remote),
      },
      {
        term: 'removeRemote',
        label: t('remotes.remove'),
        isDestructive: true,
        commands: [gitArgs.removeRemote(remote.name)],
        onSelect: () => removeRemote(remote),
      },
    ];
    return (
      <Row
        hasChevron
        icon={termIcons.addRemote}
        title={remote.name}
        subtitle={remote.url}
        numberOfLines={2}
        onPress={() => openActionMenu(remote.name, actions)}
      />
    );
  }

  const heading = (
    <ListHeading
      title={t('tabs.remotes')}
      explanation={{ term: 'addRemote', commands: [['remote', '-v']] }}
      action={addAction}
    />
  );
  const emptyState = (
    <StateMessage
      icon={termIcons.addRemote}
      title={t('remotes.emptyTitle')}
      message={t('remotes.emptyMessage')}
    >
      <ExplainedButton {...addAction} explanation={{ term: 'addRemote', commands: [exampleCommand] }} />
    </StateMessage>
  );
  const credentialsLink = (
    <RowGroup style={styles.credentials}>
      <Row
        hasChevron
        icon={KeyRound}
        title={t('remotes.credentials')}
        subtitle={t('remotes.credentialsHint')}
        onPress={() => router.navigate(credentialRoutes.list)}
      />
    </RowGroup>
  );

  return (
    <QueryState query={query}>
      {(remotes) => (
        <GroupedList
          header={remotes.length === 0 ? emptyState : undefined}
          footer={credentialsLink}
          groups={[
            createGroup('remotes', heading, remotes, { getKey: ({ name }) => name, render: renderRemote }),
          ]}
        />
      )}
    </QueryState>
  );
}

const useStyles = createStyles(({ spacing }) => ({ credentials: { marginTop: spacing.lg } }));
