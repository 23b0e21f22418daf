'use dom';

import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { type DOMImperativeFactory, type DOMProps, useDOMImperativeHandle } from 'expo/dom';
import { useFonts } from 'expo-font';
import { type Ref, useEffect, useEffectEvent, useRef } from 'react';

import type { HostMessage } from '@/services/editor/viewProtocol';
import type { Colors } from '@/theme/colors';

import { EditorController } from './EditorController';
import { createThemeVariables, EDITOR_FONTS } from './editorTheme';
import type { ViewOptions } from './viewOptions';

export interface CodeEditorHandle extends DOMImperativeFactory {
  /** Takes a `HostMessage` as JSON. */
  receiveMessage: DOMImperativeFactory[string];
}

/** React Native sends all props again on each render, so documents travel through the handle instead. */
type Props = {
  ref: Ref<CodeEditorHandle>;
  colors: Colors;
  fontSize: number;
  options: ViewOptions;
  /** Takes a `ViewMessage` or a `ViewRequest` as JSON, and resolves to the answer. */
  postMessage: (json: string) => Promise<unknown>;
  dom?: DOMProps;
};

// The WebView does not share the app's fonts.
const fonts = { [EDITOR_FONTS.mono]: JetBrainsMono_400Regular, [EDITOR_FONTS.sans]: Inter_500Medium };

export default function CodeEditor({ ref, colors, fontSize, options, postMessage }: Props) {
  const containerRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<EditorController>(null);
  const [areFontsLoaded] = useFonts(fonts);
  const postJson = useEffectEvent(postMessage);

  useDOMImperativeHandle(
    ref,
    () => ({
      receiveMessage: (json) =>
        controllerRef.current?.handleMessage(JSON.parse(json as string) as HostMessage),
    }),
    [],
  );

  // After the handle is registered: the host answers `ready` through it.
  const createController = useEffectEvent(
    (container: HTMLElement) =>
      new EditorController(container, options, (message) => postJson(JSON.stringify(message))),
  );
  useEffect(() => {
    if (!containerRef.current) return;
    const controller = createController(containerRef.current);
    controllerRef.current = controller;
    controller.announceReady();
    return () => controller.destroy();
  }, []);

  useEffect(() => controllerRef.current?.setOptions(options), [options, fontSize, areFontsLoaded]);

  return (
    <div
      ref={containerRef}
      style={{ position: 'absolute', inset: 0, contain: 'strict', ...createThemeVariables(colors, fontSize) }}
    />
  );
}
