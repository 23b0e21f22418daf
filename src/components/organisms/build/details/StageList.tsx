import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { BuildProgress } from '@/services/build/BuildJob';
import { STAGE_NAMES, type StageResult } from '@/services/build/buildResults';
import { createStyles } from '@/theme/createStyles';
import { formatClock } from '@/utils/format';

import { useElapsedMs } from '../useBuildClock';

type Props = { finishedStages: StageResult[]; currentStage?: BuildProgress['currentStage'] };

export function StageList({ finishedStages, currentStage }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const { formatDuration } = useFormatters();

  function formatResult({ name, status, durationMs }: StageResult): string {
    if (status !== 'skipped') return formatDuration(durationMs);
    return name === 'sign' ? t('debugKey') : t('running.upToDate');
  }

  return (
    <Card>
      {STAGE_NAMES.map((name) => {
        const result = finishedStages.find((stage) => stage.name === name);
        const isCurrent = currentStage?.name === name;
        return (
          <View key={name} accessible style={styles.row}>
            {isCurrent ? (
              <Spinner size={22} color="highlight" label={t('stageStates.running')} />
            ) : (
              <StageIcon result={result} />
            )}
            <Text
              variant="bodyLarge"
              weight={isCurrent ? 'semibold' : 'regular'}
              color={isCurrent || result ? 'text' : 'textTertiary'}
              style={styles.name}
            >
              {t(`stages.${name}`)}
            </Text>
            <Text variant="code" color="textTertiary">
              {isCurrent ? (
                <StageClock startedAtMs={currentStage.startedAtMs} />
              ) : (
                result && formatResult(result)
              )}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

function StageIcon({ result }: { result: StageResult | undefined }) {
  const { t } = useTranslation('build');
  if (!result) return <Icon icon={Circle} size={22} color="textTertiary" label={t('stageStates.pending')} />;
  if (result.status === 'stopped')
    return <Icon icon={CircleX} size={22} color="danger" label={t('stageStates.stopped')} />;
  return <Icon icon={CircleCheck} size={22} color="success" label={t('stageStates.done')} />;
}

function StageClock({ startedAtMs }: { startedAtMs: number }) {
  return formatClock(useElapsedMs(startedAtMs));
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));
