import { lazy, memo, type RefObject, Suspense, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { Spinner } from '@/components/atoms/Spinner';
import { useSetting } from '@/hooks/useSetting';
import type { TerminalSize } from '@/services/process/pty';
import { ScreenFeed } from '@/services/terminal/ScreenFeed';
import type { TerminalSession } from '@/services/terminal/TerminalSession';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

import { createXtermTheme } from './createXtermTheme';
import type { XtermHandle } from './dom/XtermView';

const XtermView = lazy(() => import('./dom/XtermView'));

type Props = {
  session: TerminalSession;
  xtermRef: RefObject<XtermHandle | null>;
  isVisible: boolean;
  onText: (text: string) => unknown;
  onTap: () => void;
};

/** Shows a session's output. Memoized, because every render sends all props to the WebView again. */
export const TerminalScreen = memo(function TerminalScreen(props: Props) {
  const { session, xtermRef, isVisible, onText, onTap } = props;
  const { t } = useTranslation(['terminal', 'ui']);
  const styles = useStyles();
  const { colors } = useTheme();
  const theme = useMemo(() => createXtermTheme(colors), [colors]);
  const fontSize = useSetting('fontSize');
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isOnPty = useStore(session.store, ({ inputMode }) => inputMode === 'keystrokes');
  const [feed, setFeed] = useState<ScreenFeed | null>(null);
  const [size, setSize] = useState<TerminalSize | null>(null);

  useEffect(() => feed?.attachScrollback(session.output.scrollback), [feed, session]);
  useEffect(() => feed?.setPaused(!isVisible), [feed, isVisible]);
  useEffect(() => {
    if (size) session.resize(size);
  }, [session, size]);

  const handleWritten = useCallback(
    (isApplicationCursorMode: boolean) => {
      session.setApplicationCursorMode(isApplicationCursorMode);
      feed?.acknowledgeWrite();
    },
    [feed, session],
  );

  return (
    <View role="log" aria-label={t('output')} aria-live="off" style={styles.screen}>
      <Suspense>
        <XtermView
          ref={xtermRef}
          dom={{ scrollEnabled: false, style: styles.webView }}
          theme={theme}
          fontSize={fontSize}
          isCursorVisible={isOnPty}
          isScreenReaderEnabled={isScreenReaderEnabled}
          onReady={() => setFeed(new ScreenFeed((text) => xtermRef.current?.write(text)))}
          onWritten={handleWritten}
          onResize={(columnCount, rowCount) => setSize({ columnCount, rowCount })}
          onReply={(text) => isOnPty && !feed?.isReplaying() && session.writeInput(text)}
          onText={onText}
          onTap={onTap}
        />
      </Suspense>
      {!feed && (
        <View style={styles.loading}>
          <Spinner label={t('ui:loading')} />
        </View>
      )}
    </View>
  );
});

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  }, []);
  return isEnabled;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, marginLeft: spacing.lg, marginVertical: spacing.xs },
  webView: { flex: 1, backgroundColor: colors.background },
  loading: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
