import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/atoms/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { useBuildJobs } from '@/hooks/useBuilds';
import { routes } from '@/routes';
import type { BuildJob } from '@/services/build/BuildJob';
import { createStyles } from '@/theme/createStyles';
import { formatClock } from '@/utils/format';

import { joinLabels } from './buildLabels';
import { useBuildClock } from './useBuildClock';

/** The running build, on Projects. Renders nothing when there is none. */
export function ActiveBuildCard() {
  const [job, ...waitingJobs] = useBuildJobs();
  return job ? <JobCard job={job} waitingCount={waitingJobs.length} /> : null;
}

function JobCard({ job, waitingCount }: { job: BuildJob; waitingCount: number }) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const { elapsedMs, progress, estimateLabel } = useBuildClock(job);
  const stageName = useStore(job.store, ({ currentStage }) => currentStage?.name);
  const title = t('notifications.building', { name: job.record.projectName });

  return (
    <Card
      tone="highlight"
      accessibilityLabel={title}
      onPress={() => router.navigate(routes.build(job.record.id))}
    >
      <View style={styles.header}>
        <Spinner size={20} color="highlight" />
        <Text variant="bodyStrong" color="highlight" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="code" color="highlight">
          {formatClock(elapsedMs)}
        </Text>
      </View>
      <ProgressBar label={t('running.progress')} value={progress} trackColor="background" />
      <Text variant="callout" color="textSecondary">
        {joinLabels([
          stageName ? t(`running.stages.${stageName}`) : t('running.starting'),
          estimateLabel,
          waitingCount > 0 && t('running.waitingCount', { count: waitingCount }),
        ])}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
