import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '@/components/molecules/ActionBar';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { gitArgs, type Operation } from '@/services/git/gitArgs';
import type { GitStatus } from '@/services/git/GitChanges';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { ExplainedButton } from './ExplainedButton';
import { useGitAction } from './useGitAction';
import { useMergeAction } from './useMergeAction';

type Props = { project: Project; status: GitStatus; operation: Operation };

/** Finishes or aborts the merge, or the other operation, that is in progress. */
export function OperationBar({ project, status, operation }: Props) {
  const { merges } = useServices().git;
  const { t } = useTranslation('git');
  const styles = useStyles();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useGitAction(project);
  const runMerge = useMergeAction(project);
  const hasConflicts = status.conflicts.length > 0;

  async function abortOperation() {
    const isConfirmed = await dialogs.confirm({
      title: t(`operations.${operation}.abortTitle`),
      message: t('operations.abortMessage'),
      confirmLabel: t('operations.abort'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => merges.abortOperation(project, operation)))) {
      toast.success(t('operations.aborted'));
    }
  }

  return (
    <ActionBar caption={hasConflicts ? t('operations.resolveFirst') : undefined}>
      <View style={styles.buttons}>
        <ExplainedButton
          variant="secondary"
          label={t('operations.abort')}
          explanation={{ term: 'abortOperation', commands: [gitArgs.abortOperation(operation)] }}
          onPress={abortOperation}
          style={styles.button}
        />
        <ExplainedButton
          label={t('operations.finish')}
          isDisabled={hasConflicts}
          explanation={{ term: 'continueOperation', commands: [gitArgs.continueOperation(operation)] }}
          onPress={() =>
            runMerge(
              () => merges.continueOperation(project, operation),
              t(`operations.${operation}.finished`),
            )
          }
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
