import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { AnnotateButton } from '@/components/organisms/annotate/AnnotateButton';
import { useServices } from '@/hooks/useServices';
import { PressableScale } from '@/motion/PressableScale';
import type { PreviewState } from '@/services/preview/previewState';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { describeStatus } from './describeStatus';
import type { Inspector } from './useInspector';
import { usePreviewActions } from './usePreviewActions';
import { usePreviewMenu } from './usePreviewMenu';

type Props = { project: Project; state: PreviewState; inspector: Inspector; onOpenConsole: () => void };

/** Below this width in dp, full-size buttons would cut the reload time short. */
const MIN_WIDTH_FOR_FULL_SIZE_BUTTONS = 420;

export function PreviewToolbar({ project, state, inspector, onOpenConsole }: Props) {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const { preview } = useServices();
  const { run, restart, stop } = usePreviewActions(project);
  const openMenu = usePreviewMenu(project.id, state.webUrl, onOpenConsole);
  const [isNarrow, setIsNarrow] = useState(true);
  const size = isNarrow ? 'small' : 'medium';
  const badge = describeStatus(t, state);
  const isWeb = state.target === 'web';
  const isStopped = state.status.phase === 'stopped';
  const isDisabled = !state.isAppResponding;

  function toggleTarget() {
    const target = isWeb ? 'engine' : 'web';
    return isStopped ? preview.selectTarget(target) : run(target);
  }

  return (
    <View
      style={styles.toolbar}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_WIDTH_FOR_FULL_SIZE_BUTTONS)}
    >
      <PressableScale
        aria-label={t('statusAndOptions', { status: badge.label })}
        aria-live="polite"
        onPress={openMenu}
        style={styles.status}
      >
        <Badge {...badge} style={styles.badge} />
        <Icon icon={ChevronDown} size={14} color="textTertiary" />
      </PressableScale>
      <View style={styles.buttons}>
        <IconButton
          size={size}
          icon={ScanSearch}
          variant={inspector.isActive ? 'highlighted' : 'plain'}
          label={t(inspector.isActive ? 'stopInspecting' : 'inspect')}
          isDisabled={isDisabled}
          onPress={inspector.toggle}
        />
        <AnnotateButton project={project} size={size} />
        <IconButton
          size={size}
          icon={Globe}
          variant={isWeb ? 'highlighted' : 'plain'}
          label={t(isWeb ? 'useEngine' : 'useWeb')}
          onPress={toggleTarget}
        />
        <IconButton
          size={size}
          icon={RotateCcw}
          label={t('restart')}
          isDisabled={isDisabled}
          onPress={restart}
        />
        <IconButton size={size} icon={Square} label={t('stop')} isDisabled={isStopped} onPress={stop} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    backgroundColor: colors.surface,
  },
  status: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, minHeight: sizes.touchTarget },
  badge: { flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    alignSelf: 'stretch',
    flexGrow: 1,
    maxWidth: 5 * sizes.touchTarget,
  },
}));
