import { memo, type Ref, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { Spinner } from '@/components/atoms/Spinner';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { useSetting } from '@/hooks/useSetting';
import type { TerminalSize } from '@/services/process/pty';
import { ScreenFeed } from '@/services/terminal/ScreenFeed';
import type { TerminalSession } from '@/services/terminal/TerminalSession';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

import { createXtermTheme } from './createXtermTheme';
import XtermView, { type XtermHandle } from './dom/XtermView';

export interface TerminalScreenHandle {
  copyOutput: () => void;
}

type Props = {
  ref: Ref<TerminalScreenHandle>;
  session: TerminalSession;
  isVisible: boolean;
  onTap: () => void;
};

/** Shows a session's output. Memoized, because every render sends all props to the WebView again. */
export const TerminalScreen = memo(function TerminalScreen({ ref, session, isVisible, onTap }: Props) {
  const { t } = useTranslation(['terminal', 'ui']);
  const styles = useStyles();
  const { colors } = useTheme();
  const theme = useMemo(() => createXtermTheme(colors), [colors]);
  const fontSize = useSetting('fontSize');
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isOnPty = useStore(session.store, ({ inputMode }) => inputMode === 'keystrokes');
  const copyText = useCopyText();
  const xtermRef = useRef<XtermHandle>(null);
  // Null until the WebView is ready, and the handle has no methods until then.
  const [feed, setFeed] = useState<ScreenFeed | null>(null);
  const [size, setSize] = useState<TerminalSize | null>(null);

  useEffect(() => feed?.attachScrollback(session.output.scrollback), [feed, session]);
  useEffect(() => feed?.setPaused(!isVisible), [feed, isVisible]);
  useEffect(() => {
    if (size) session.resize(size);
  }, [session, size]);
  useEffect(() => {
    if (feed) return session.inputEvents.subscribe(() => xtermRef.current?.scrollToBottom());
  }, [feed, session]);
  useImperativeHandle(ref, () => ({ copyOutput: () => feed && xtermRef.current?.readText() }), [feed]);

  function handleWritten(isApplicationCursorMode: boolean): void {
    session.setApplicationCursorMode(isApplicationCursorMode);
    feed?.acknowledgeWrite();
  }

  return (
    <View role="log" aria-label={t('output')} aria-live="off" style={styles.screen}>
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
        onText={(text) => copyText(text, t('menu.copied'))}
        onTap={onTap}
      />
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
