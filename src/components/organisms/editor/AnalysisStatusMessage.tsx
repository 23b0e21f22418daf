import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Spinner } from '@/components/atoms/Spinner';
import { Text } from '@/components/atoms/Text';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useTrustGate } from '@/components/organisms/common/useTrustGate';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

const ICON_SIZE = 52;

const appearanceByStatus = {
  starting: null,
  analyzing: null,
  ready: { icon: CircleCheck, tone: 'success' },
  paused: { icon: CirclePause, tone: 'neutral' },
  unavailable: { icon: CircleSlash, tone: 'neutral' },
  untrusted: { icon: ShieldAlert, tone: 'warning' },
  crashed: { icon: CircleAlert, tone: 'danger' },
} as const;

type Props = { project: Project };

/** The Problems pane without problems. It is compact, because on a tablet the pane is a short strip. */
export function AnalysisStatusMessage({ project }: Props) {
  const { t } = useTranslation('editor');
  const { analysis } = useServices();
  const styles = useStyles();
  const showError = useErrorToast();
  const confirmTrust = useTrustGate();
  const status = useAnalysis(project, (state) => (state.status === 'stopped' ? 'starting' : state.status));
  const crashDetail = useAnalysis(project, (state) => state.crashDetail);
  const appearance = appearanceByStatus[status];

  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View role="status" style={styles.summary}>
        <View style={styles.icon}>
          {appearance ? <IconCircle {...appearance} size={ICON_SIZE} /> : <Spinner size={28} />}
        </View>
        <Text role="heading" variant="heading" align="center">
          {t(`analysis.${status}.title`)}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {t(`analysis.${status}.message`)}
        </Text>
      </View>
      {status === 'untrusted' && (
        <Button
          size="medium"
          label={t('analysis.trust')}
          onPress={() => confirmTrust(project.id).catch(showError)}
        />
      )}
      {status === 'crashed' && (
        <Button
          size="medium"
          icon={RotateCcw}
          label={t('analysis.restart')}
          onPress={() => analysis.startAnalysis(project).catch(showError)}
        />
      )}
      {crashDetail && <CodeBlock code={crashDetail} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  summary: { alignItems: 'center', gap: spacing.xs },
  icon: { height: ICON_SIZE, justifyContent: 'center', marginBottom: spacing.xs },
}));
