import { useState } from 'react';
import { View } from 'react-native';

import { usePreviewState } from '@/hooks/usePreviewState';
import { isAppRunning } from '@/services/preview/previewState';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { AppSurface } from './AppSurface';
import { ConsoleBar } from './ConsoleBar';
import { ConsolePanel } from './ConsolePanel';
import { InspectorBar } from './InspectorBar';
import { InspectorOverlay } from './InspectorOverlay';
import { PreviewNotices } from './PreviewNotices';
import { PreviewPlaceholder } from './PreviewPlaceholder';
import { PreviewToolbar } from './PreviewToolbar';
import { useInspector } from './useInspector';

type Props = { project: Project; isVisible: boolean; placement: 'split' | 'tab' | 'side' };

/** Toolbar, app and console. It fills its parent and stays mounted while hidden. `side` is the tablet pane. */
export function PreviewPane({ project, isVisible, placement }: Props) {
  const styles = useStyles();
  const state = usePreviewState(project.id);
  const inspector = useInspector(project, state, isVisible);
  const [isConsoleOpen, setIsConsoleOpen] = useState(false);
  const isRunning = isAppRunning(state.status);
  const isCompact = placement === 'split';
  const openConsole = () => setIsConsoleOpen(true);

  return (
    <View style={styles.pane}>
      <PreviewToolbar project={project} state={state} inspector={inspector} onOpenConsole={openConsole} />
      <View style={styles.content}>
        {isRunning && <PreviewNotices project={project} state={state} />}
        <View style={styles.content}>
          {isRunning ? (
            <AppSurface state={state} />
          ) : (
            <PreviewPlaceholder project={project} state={state} isCompact={isCompact} />
          )}
          {inspector.isActive && <InspectorOverlay inspector={inspector} />}
        </View>
        {inspector.isActive ? (
          <InspectorBar inspector={inspector} />
        ) : (
          <ConsoleBar projectId={project.id} onPress={openConsole} />
        )}
        {isConsoleOpen && (
          <ConsolePanel project={project} isFullHeight={isCompact} onClose={() => setIsConsoleOpen(false)} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));
