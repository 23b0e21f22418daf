import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Text } from '@/components/atoms/Text';
import { ActionBar } from '@/components/molecules/ActionBar';
import { DetailScreen } from '@/components/templates/DetailScreen';
import type { BuildJob } from '@/services/build/BuildJob';
import type { BuildRecord } from '@/services/build/BuildRecord';
import { createStyles } from '@/theme/createStyles';
import { formatClock } from '@/utils/format';

import { formatVariant, joinLabels } from '../buildLabels';
import { LogTail } from '../log/LogTail';
import { useBuildClock } from '../useBuildClock';
import { StageList } from './StageList';

type Props = { record: BuildRecord; job: BuildJob };

export function RunningBuild({ record, job }: Props) {
  const { t } = useTranslation('build');
  const isCancelling = useStore(job.store, (state) => state.isCancelling);

  return (
    <DetailScreen
      title={t('title', { number: record.number })}
      subtitle={joinLabels([record.projectName, formatVariant(record, t)])}
      actionBar={
        <ActionBar
          action={{
            label: t('running.cancel'),
            variant: 'secondary',
            isBusy: isCancelling,
            onPress: () => job.cancel(),
          }}
          caption={isCancelling ? t('running.cancelling') : t('running.hint')}
        />
      }
    >
      <BuildClock job={job} />
      <LiveStageList job={job} />
      <LogTail record={record} job={job} />
    </DetailScreen>
  );
}

function LiveStageList({ job }: Pick<Props, 'job'>) {
  const finishedStages = useStore(job.store, (state) => state.finishedStages);
  const currentStage = useStore(job.store, (state) => state.currentStage);
  return <StageList finishedStages={finishedStages} currentStage={currentStage} />;
}

function BuildClock({ job }: Pick<Props, 'job'>) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const { elapsedMs, progress, estimateLabel } = useBuildClock(job);
  const isWaiting = useStore(job.store, ({ startedAtMs }) => startedAtMs === null);
  return (
    <View style={styles.clock}>
      <View style={styles.figures}>
        <Text variant="display" style={styles.elapsed}>
          {isWaiting ? t('statuses.queued') : formatClock(elapsedMs)}
        </Text>
        <Text variant="callout" color="textSecondary">
          {isWaiting ? t('running.waiting') : estimateLabel}
        </Text>
      </View>
      <ProgressBar label={t('running.progress')} value={isWaiting ? 0 : progress} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  clock: { gap: spacing.md, marginBottom: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  elapsed: { fontVariant: ['tabular-nums'] },
}));
