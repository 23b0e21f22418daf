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
import type { Action } from '@/components/molecules/Action';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useTrustGate } from '@/components/organisms/common/useTrustGate';
import { useAnalysis } from '@/hooks/useAnalysis';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';
import { useWindowClass } from '@/theme/useWindowClass';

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

/** The Problems pane without problems: centred on a phone, and one row in the short pane of a tablet. */
export function AnalysisStatusMessage({ project }: Props) {
  const { t } = useTranslation('editor');
  const { analysis } = useServices();
  const styles = useStyles();
  const showError = useErrorToast();
  const confirmTrust = useTrustGate();
  const isTablet = useWindowClass() === 'tablet';
  const status = useAnalysis(project, (state) => (state.status === 'stopped' ? 'starting' : state.status));
  const crashDetail = useAnalysis(project, (state) => state.crashDetail);

  const appearance = appearanceByStatus[status];
  const iconSize = isTablet ? 44 : 76;
  const align = isTablet ? 'left' : 'center';
  const actions: Partial<Record<typeof status, Action>> = {
    untrusted: { label: t('analysis.trust'), onPress: () => confirmTrust(project.id).catch(showError) },
    crashed: {
      label: t('analysis.restart'),
      icon: RotateCcw,
      onPress: () => analysis.startAnalysis(project).catch(showError),
    },
  };
  const action = actions[status];

  return (
    <ScrollView contentContainerStyle={[styles.container, !isTablet && styles.centered]}>
      <View style={isTablet ? styles.row : styles.column}>
        <View style={[styles.icon, { width: iconSize, height: iconSize }]}>
          {appearance ? <IconCircle {...appearance} size={iconSize} /> : <Spinner size={iconSize / 2} />}
        </View>
        <View role="status" style={[styles.texts, isTablet && styles.rowTexts]}>
          <Text role="heading" variant={isTablet ? 'bodyStrong' : 'title'} align={align}>
            {t(`analysis.${status}.title`)}
          </Text>
          <Text variant={isTablet ? 'callout' : 'body'} color="textSecondary" align={align}>
            {t(`analysis.${status}.message`)}
          </Text>
        </View>
        {action && <Button size={isTablet ? 'small' : 'large'} {...action} />}
      </View>
      {crashDetail && <CodeBlock code={crashDetail} />}
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  centered: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
  },
  column: { gap: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  icon: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  texts: { gap: spacing.xs },
  rowTexts: { flex: 1, minWidth: 160 },
}));
