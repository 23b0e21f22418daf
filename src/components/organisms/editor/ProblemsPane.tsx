import { FlashList } from '@shopify/flash-list';
import { relative } from 'pathe';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useServices } from '@/hooks/useServices';
import { showWorkspacePane } from '@/hooks/useWorkspacePane';
import type { Problem } from '@/services/analysis/Problem';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';
import { useWindowClass } from '@/theme/useWindowClass';

import { AnalysisStatusMessage } from './AnalysisStatusMessage';
import { CompactProblemRow, ProblemFileHeader, ProblemRow } from './ProblemRows';

type FileGroup = { path: string; problemCount: number };

type Props = { project: Project };

/** Fills its parent. */
export function ProblemsPane({ project }: Props) {
  const { editor } = useServices();
  const styles = useStyles();
  const showError = useErrorToast();
  const problems = useAnalysis(project, (state) => state.problems);
  const isTablet = useWindowClass() === 'tablet';
  const rows = useMemo(() => insertFileHeaders(problems), [problems]);
  if (problems.length === 0) return <AnalysisStatusMessage project={project} />;

  function openProblem({ path, lineNumber, columnNumber }: Problem) {
    editor
      .openFile(project, path, lineNumber, columnNumber)
      .then(() => showWorkspacePane(project.id, 'code'), showError);
  }

  const Row = isTablet ? CompactProblemRow : ProblemRow;
  return (
    <View style={styles.pane}>
      <FlashList
        data={rows}
        getItemType={(row) => ('message' in row ? 'problem' : 'file')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={isTablet ? null : <ProblemSummary project={project} />}
        renderItem={({ item }) =>
          'message' in item ? (
            <Row problem={item} onPress={() => openProblem(item)} />
          ) : (
            <ProblemFileHeader
              relativePath={relative(project.rootDirectory, item.path)}
              problemCount={item.problemCount}
            />
          )
        }
      />
    </View>
  );
}

function ProblemSummary({ project }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { problems, status } = useAnalysis(project, (state) => state);
  const summary = (['error', 'warning', 'info'] as const)
    .map((severity) => ({
      severity,
      count: problems.filter((problem) => problem.severity === severity).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ severity, count }) => t(`problemCounts.${severity}`, { count }))
    .join(' · ');

  return (
    <View style={styles.summary}>
      <Text role="status" variant="caption" color="textTertiary">
        {summary}
      </Text>
      {status === 'analyzing' && <Spinner size={14} label={t('analysis.analyzing.title')} />}
    </View>
  );
}

/** Relies on each file's problems being adjacent. */
function insertFileHeaders(problems: Problem[]): (FileGroup | Problem)[] {
  const rows: (FileGroup | Problem)[] = [];
  let group: FileGroup | undefined;
  for (const problem of problems) {
    if (group?.path !== problem.path) {
      group = { path: problem.path, problemCount: 0 };
      rows.push(group);
    }
    group.problemCount++;
    rows.push(problem);
  }
  return rows;
}

const useStyles = createStyles(({ spacing }) => ({
  pane: { flex: 1 },
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
}));
