'use dom';

import '@xterm/xterm/css/xterm.css';

import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import type { ITheme } from '@xterm/xterm';
import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from 'expo/dom';
import { useFonts } from 'expo-font';
import { type Ref, useEffect, useEffectEvent, useRef } from 'react';

import { XtermScreen } from './XtermScreen';

export interface XtermHandle extends DOMImperativeFactory {
  /** Answered by `onWritten`. */
  write: (text: unknown) => void;
  /** Answered by `onText`. */
  readText: () => void;
  scrollToBottom: () => void;
}

type Props = {
  ref: Ref<XtermHandle>;
  dom?: DOMProps;
  theme: ITheme;
  fontSize: number;
  isCursorVisible: boolean;
  isScreenReaderEnabled: boolean;
  /** The screen is new and empty: at first, and again after Android kills the WebView's process. */
  onReady: () => unknown;
  onWritten: (isApplicationCursorMode: boolean) => unknown;
  onResize: (columnCount: number, rowCount: number) => unknown;
  /** The screen's answer to a program's query, such as the cursor position. */
  onReply: (text: string) => unknown;
  onText: (text: string) => unknown;
  onTap: () => unknown;
};

/** Draws terminal output. It takes no keyboard input, which xterm.js garbles on Android (xtermjs/xterm.js#3600). */
export default function XtermView({ ref, ...props }: Props) {
  const { theme, fontSize, isCursorVisible, isScreenReaderEnabled, onWritten, onText, onTap } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const screenRef = useRef<XtermScreen>(null);
  const [isFontLoaded, fontError] = useFonts({ JetBrainsMono_400Regular });
  // xterm measures a cell once, so it starts after the font has settled.
  const canStart = isFontLoaded || fontError !== null;

  useDOMImperativeHandle(
    ref,
    () => ({
      write: (text) => screenRef.current?.write(String(text), onWritten),
      scrollToBottom: () => screenRef.current?.scrollToBottom(),
      readText: () => void onText(screenRef.current?.readText() ?? ''),
    }),
    [onWritten, onText],
  );

  const handleResize = useEffectEvent(props.onResize);
  const handleReply = useEffectEvent(props.onReply);
  const handleReady = useEffectEvent(props.onReady);
  useEffect(() => {
    if (!canStart || !containerRef.current) return;
    const screen = new XtermScreen(containerRef.current, {
      onResize: (columnCount, rowCount) => void handleResize(columnCount, rowCount),
      onReply: (text) => void handleReply(text),
    });
    screenRef.current = screen;
    handleReady();
    return () => screen.dispose();
  }, [canStart]);

  useEffect(() => {
    screenRef.current?.setOptions({
      theme,
      fontSize,
      cursorInactiveStyle: isCursorVisible ? 'block' : 'none',
      screenReaderMode: isScreenReaderEnabled,
    });
  }, [canStart, theme, fontSize, isCursorVisible, isScreenReaderEnabled]);

  return <div ref={containerRef} onClick={() => void onTap()} style={containerStyle} />;
}

const containerStyle = { position: 'absolute', inset: 0, overflow: 'hidden', touchAction: 'none' } as const;
