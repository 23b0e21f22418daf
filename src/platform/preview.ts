import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface EngineOptions {
  /** The downloaded debug `libflutter.so`. */
  engineLibraryPath: string;
  /** Contains `assets/flutter_assets`, as written by `flutter build bundle --debug`. */
  bundleDirectory: string;
  /** Called when the engine's process dies without a `stopEngine`. */
  onCrash: (reason: string) => void;
}

/** The Flutter debug engine. One runs at a time, in a process of its own. */
export interface PreviewEngine {
  /** Resolves to the VM service URI. Rejects with `engineFailed`. */
  startEngine: (options: EngineOptions) => Promise<string>;
  stopEngine: () => Promise<void>;
}

export interface EngineSurfaceProps {
  style?: StyleProp<ViewStyle>;
}

export interface WebPreviewProps {
  url: string;
  accessibilityLabel: string;
  onConsoleMessage: (level: 'log' | 'error', text: string) => void;
  /** The page failed to load, or its render process was killed. */
  onPageLost: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface PlatformViews {
  /** Shows the running engine and forwards touches to it. Unmounting it leaves the engine running. */
  EngineSurface: ComponentType<EngineSurfaceProps>;
  WebPreview: ComponentType<WebPreviewProps>;
}
