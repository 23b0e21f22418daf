import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { FigureStrip } from '@/components/molecules/FigureStrip';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { useFormatters } from '@/hooks/useFormatters';
import { SHORT_HASH_LENGTH } from '@/services/git/gitDirectory';
import type { Commit } from '@/services/git/GitHistory';
import type { FileStats } from '@/services/git/parseFileStats';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { FileRow } from './FileRow';
import { gitRoutes } from './gitRoutes';
import { createGroup, GroupedList } from './GroupedList';
import { ListHeading } from './ListHeading';
import { termIcons } from './terms';

type Props = { project: Project; commit: Commit; files: FileStats[] };

export function CommitDetails({ project, commit, files }: Props) {
  const { t } = useTranslation('git');
  const source = { commitHash: commit.hash };
  const heading = (
    <ListHeading
      title={t('history.files')}
      explanation={{ term: 'diff', commands: [['show', commit.hash.slice(0, SHORT_HASH_LENGTH)]] }}
    />
  );
  return (
    <GroupedList
      header={<CommitSummary commit={commit} files={files} />}
      groups={[
        createGroup('files', heading, files, {
          getKey: ({ path }) => path,
          render: ({ lineStats, ...file }) => (
            <FileRow
              file={file}
              lineStats={lineStats}
              onPress={() => router.navigate(gitRoutes.diff(project.id, { source, file }))}
            />
          ),
        }),
      ]}
    />
  );
}

function CommitSummary({ commit, files }: Omit<Props, 'project'>) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const { formatDayAndTime } = useFormatters();
  const copyText = useCopyText();
  const [, ...paragraphs] = commit.message.split('\n\n');
  const sumLines = (field: 'addedCount' | 'removedCount') =>
    files.reduce((total, { lineStats }) => total + (lineStats === 'binary' ? 0 : lineStats[field]), 0);

  return (
    <View style={styles.summary}>
      <Text selectable role="heading" variant="title">
        {commit.subject}
      </Text>
      {paragraphs.length > 0 && (
        <Text selectable color="textSecondary">
          {paragraphs.join('\n\n')}
        </Text>
      )}
      <FigureStrip
        figures={[
          { label: t('history.fileCount'), value: String(files.length) },
          { label: t('history.addedCount'), value: `+${sumLines('addedCount')}` },
          { label: t('history.removedCount'), value: `−${sumLines('removedCount')}` },
        ]}
      />
      <RowGroup>
        <Row
          icon={termIcons.identity}
          title={commit.authorName}
          subtitle={formatDayAndTime(commit.authoredAt)}
        />
        <Row
          icon={termIcons.commit}
          title={commit.hash.slice(0, SHORT_HASH_LENGTH)}
          subtitle={t('history.hash')}
          trailing={
            <IconButton
              icon={Copy}
              size="small"
              label={t('history.copyHash')}
              onPress={() => copyText(commit.hash)}
            />
          }
        />
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
}));
