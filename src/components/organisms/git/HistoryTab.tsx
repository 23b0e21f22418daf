import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Spinner } from '@/components/atoms/Spinner';
import { Row } from '@/components/molecules/Row';
import { StateMessage } from '@/components/molecules/StateMessage';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useFormatters } from '@/hooks/useFormatters';
import { useCommits } from '@/hooks/useGit';
import { gitArgs } from '@/services/git/gitArgs';
import { SHORT_HASH_LENGTH } from '@/services/git/gitDirectory';
import type { Commit } from '@/services/git/GitHistory';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { gitRoutes } from './gitRoutes';
import { createGroup, GroupedList } from './GroupedList';
import { InfoButton } from './InfoButton';
import { ListHeading } from './ListHeading';
import { termIcons } from './terms';
import { useGitAction } from './useGitAction';
import { useIdentityDialog } from './useIdentityDialog';

type Props = { project: Project };

const maxRefCount = 3;

export function HistoryTab({ project }: Props) {
  const { t } = useTranslation(['git', 'ui']);
  const styles = useStyles();
  const query = useCommits(project);
  const runAction = useGitAction(project);
  const requestIdentity = useIdentityDialog();

  const heading = (
    <ListHeading
      title={t('history.title')}
      explanation={{ term: 'history', commands: [['log']] }}
      action={{
        label: t('identity.edit'),
        icon: termIcons.identity,
        onPress: () => void runAction(requestIdentity),
      }}
    />
  );
  const emptyState = (
    <StateMessage
      icon={termIcons.commit}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );
  const pageSpinner = (
    <View style={styles.spinner}>
      <Spinner label={t('ui:loading')} />
    </View>
  );

  return (
    <QueryState query={query}>
      {(commits) => (
        <GroupedList
          header={commits.length === 0 ? emptyState : undefined}
          footer={query.hasNextPage ? pageSpinner : undefined}
          onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
          groups={[
            createGroup('commits', heading, commits, {
              getKey: ({ hash }) => hash,
              render: (commit) => <CommitRow project={project} commit={commit} />,
            }),
          ]}
        />
      )}
    </QueryState>
  );
}

function CommitRow({ project, commit }: Props & { commit: Commit }) {
  const { formatRelativeTime } = useFormatters();
  const styles = useStyles();
  const { hash, subject, message, authorName, authoredAt, isMerge, refNames } = commit;
  return (
    <Row
      icon={isMerge ? termIcons.merge : termIcons.commit}
      title={subject}
      subtitle={[hash.slice(0, SHORT_HASH_LENGTH), formatRelativeTime(authoredAt), authorName].join(' · ')}
      numberOfLines={1}
      onPress={() => router.navigate(gitRoutes.commit(project.id, hash))}
      trailing={<InfoButton term="commit" commands={[gitArgs.commit(message)]} />}
    >
      {refNames.length > 0 && (
        <View style={styles.refs}>
          {refNames.slice(0, maxRefCount).map((name, index) => (
            <Badge key={index} label={name} tone="highlight" style={styles.ref} />
          ))}
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  spinner: { alignItems: 'center', padding: spacing.lg },
  refs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  ref: { maxWidth: '100%' },
}));
