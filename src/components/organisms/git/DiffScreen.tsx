import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useOpenSource } from '@/components/organisms/common/useOpenSource';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useFileDiff } from '@/hooks/useGit';
import { routes } from '@/routes';
import { toPathArgs } from '@/services/git/gitArgs';
import { SHORT_HASH_LENGTH } from '@/services/git/gitDirectory';
import type { FileChange } from '@/services/git/parseGitStatus';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { DiffView } from './DiffView';
import { ExplainedButton } from './ExplainedButton';
import { describeFile, splitPath } from './FileRow';
import type { DiffTarget } from './gitRoutes';
import { InfoButton } from './InfoButton';
import { type ChangeArea, useFileActions } from './useFileActions';

type Props = DiffTarget & { project: Project };

export function DiffScreen({ project, source, file }: Props) {
  const { t } = useTranslation('git');
  const styles = useStyles();
  const query = useFileDiff(project, source, file);
  const openSource = useOpenSource();
  const diff = query.data;
  const isCommitted = typeof source === 'object';
  const sourceLabel = isCommitted
    ? source.commitHash.slice(0, SHORT_HASH_LENGTH)
    : t(`diff.sources.${source}`);
  const lineStats = diff?.isBinary ? 'binary' : diff?.isTruncated ? undefined : diff;
  const canEdit = !isCommitted && file.kind !== 'deleted' && Boolean(diff?.lines.length) && !file.isSubmodule;

  function openInEditor() {
    const lineNumber = diff?.lines.find(({ kind }) => kind === 'added')?.newLineNumber ?? undefined;
    return openSource(project, `${project.rootDirectory}/${file.path}`, lineNumber);
  }

  return (
    <DetailScreen
      layout="bleed"
      title={splitPath(file.path).name}
      subtitle={[sourceLabel, describeFile(t, file, lineStats)].filter(Boolean).join(' · ')}
      actions={
        <>
          {canEdit && <IconButton icon={FilePen} label={t('diff.openInEditor')} onPress={openInEditor} />}
          <InfoButton term="diff" commands={[getDiffCommand({ source, file })]} />
        </>
      }
      actionBar={!isCommitted && <FileActionBar project={project} area={source} file={file} />}
    >
      <View style={[styles.body, !diff?.lines.length && styles.margins]}>
        <QueryState query={query}>{(data) => <DiffView file={file} diff={data} />}</QueryState>
      </View>
    </DetailScreen>
  );
}

function FileActionBar({ project, area, file }: { project: Project; area: ChangeArea; file: FileChange }) {
  const styles = useStyles();
  const actions = useFileActions(project)(area, file);
  return (
    <ActionBar>
      {actions.reverse().map(({ term, commands, label, isDestructive, onSelect }) => (
        <ExplainedButton
          key={term}
          label={label}
          variant={isDestructive ? 'secondary' : 'primary'}
          explanation={{ term, commands }}
          onPress={async () => (await onSelect()) && router.dismissTo(routes.projectPage(project.id, 'git'))}
          style={styles.body}
        />
      ))}
    </ActionBar>
  );
}

function getDiffCommand({ source, file }: DiffTarget): string[] {
  if (typeof source === 'object')
    return ['show', source.commitHash.slice(0, SHORT_HASH_LENGTH), ...toPathArgs(file)];
  if (file.kind === 'untracked') return ['diff', '--no-index', '--', '/dev/null', `./${file.path}`];
  return ['diff', ...(source === 'staged' ? ['--staged'] : []), ...toPathArgs(file)];
}

const useStyles = createStyles(({ spacing }) => ({
  body: { flex: 1 },
  margins: { paddingHorizontal: spacing.screen },
}));
