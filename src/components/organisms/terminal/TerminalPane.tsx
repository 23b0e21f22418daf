import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { lazy, Suspense, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/atoms/Button';
import { Spinner } from '@/components/atoms/Spinner';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { SessionTabs } from './SessionTabs';
import { TerminalControls } from './TerminalControls';
import type { TerminalFieldRef } from './TerminalField';
import { TerminalMenuButton } from './TerminalMenuButton';
import type { TerminalScreenHandle } from './TerminalScreen';

// Suspense must enclose the owner of the WebView's ref, for the reason given in EditorPane.
const TerminalScreen = lazy(() =>
  import('./TerminalScreen').then((module) => ({ default: module.TerminalScreen })),
);

/** Below this height in dp, the session tabs and the key row give their room to the output. */
const COMPACT_HEIGHT = 250;

type Props = { project: Project; isVisible: boolean };

/** Fills its parent. Mounted when first shown, then stays mounted while hidden. The workspace shrinks it above the keyboard. */
export function TerminalPane({ project, isVisible }: Props) {
  const { t } = useTranslation(['terminal', 'ui']);
  const styles = useStyles();
  const { terminal } = useServices();
  const showError = useErrorToast();
  const projectTerminal = useStore(terminal.store, (terminals) => terminals[project.id]);
  const [isCompact, setIsCompact] = useState(false);
  const screenRef = useRef<TerminalScreenHandle>(null);
  const fieldRef = useRef<TerminalFieldRef>(null);
  const focusField = useCallback(() => fieldRef.current?.focus(), []);

  useEffect(() => {
    if (isVisible) terminal.ensureSession(project);
  }, [terminal, project, isVisible]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setIsCompact(layout.height < COMPACT_HEIGHT);
  }

  function openSession(): void {
    try {
      terminal.openSession(project);
    } catch (error) {
      showError(error);
    }
  }

  if (!projectTerminal) return null;
  const { sessions, activeSession } = projectTerminal;
  if (!activeSession) {
    const action = { label: t('sessions.open'), icon: Plus, onPress: openSession };
    return (
      <View style={styles.empty} onLayout={handleLayout}>
        {isCompact ? (
          <Button {...action} size="medium" variant="secondary" style={styles.emptyButton} />
        ) : (
          <StateMessage
            icon={SquareTerminal}
            title={t('sessions.emptyTitle')}
            message={t('sessions.emptyMessage')}
            action={action}
          />
        )}
      </View>
    );
  }

  const menuButton = (
    <TerminalMenuButton
      projectId={project.id}
      session={activeSession}
      otherSessions={isCompact ? sessions.filter((session) => session !== activeSession) : []}
      onOpenSession={openSession}
      onCopyOutput={() => screenRef.current?.copyOutput()}
    />
  );
  return (
    <View style={styles.pane} onLayout={handleLayout}>
      {!isCompact && (
        <SessionTabs
          sessions={sessions}
          activeSession={activeSession}
          onSelect={(session) => terminal.selectSession(project.id, session)}
          onOpen={openSession}
          trailing={menuButton}
        />
      )}
      <Suspense
        fallback={
          <View style={styles.loading}>
            <Spinner label={t('ui:loading')} />
          </View>
        }
      >
        <TerminalScreen session={activeSession} ref={screenRef} isVisible={isVisible} onTap={focusField} />
      </Suspense>
      <TerminalControls
        projectId={project.id}
        session={activeSession}
        fieldRef={fieldRef}
        isCompact={isCompact}
        menuButton={menuButton}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  pane: { flex: 1, backgroundColor: colors.background },
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  empty: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.screen },
  emptyButton: { alignSelf: 'center' },
}));
