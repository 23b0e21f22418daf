import type { CompileError } from './sourceLocations';

export type PreviewTarget = 'engine' | 'web';

export type StartStep =
  'waitingForBuild' | 'resolvingPackages' | 'compiling' | 'startingEngine' | 'connecting';

export type PreviewStatus =
  | { phase: 'stopped' }
  /** `toolMessage` is flutter's own latest progress message. */
  | { phase: 'starting'; step: StartStep; toolMessage: string | null }
  | { phase: 'running' }
  | { phase: 'reloading'; isFullRestart: boolean }
  | { phase: 'failed'; error: unknown; compileErrors: CompileError[] }
  /** `reason` is the engine's own, and is empty when only the console has details. */
  | { phase: 'crashed'; reason: string };

export type ReloadOutcome =
  | { kind: 'reloaded' | 'restarted'; durationMs: number }
  /** The previous code keeps running. */
  | { kind: 'compileError'; compileErrors: CompileError[] }
  /** The change needs a hot restart. The previous code keeps running. */
  | { kind: 'rejected'; reason: string }
  /** The code compiled, but no page was connected to receive it. */
  | { kind: 'noPage' }
  | { kind: 'failed'; reason: string };

export interface PreviewState {
  /** The project of the latest run. One preview runs at a time. */
  projectId: string | null;
  target: PreviewTarget;
  status: PreviewStatus;
  /** The page to show while the Web preview runs. */
  webUrl: string | null;
  /** False while the Web preview's page loads. */
  isAppResponding: boolean;
  lastReload: ReloadOutcome | null;
  hasPubspecChanged: boolean;
  /** Plugins with Android code, which the engine does not host. */
  unhostedPlugins: string[];
  /** `flutter build bundle` and `attach` take no `--flavor`, so the engine runs only pubspec's `default-flavor`. */
  unappliedFlavor: string | null;
}

export const STOPPED_STATE: Omit<PreviewState, 'projectId' | 'target'> = {
  status: { phase: 'stopped' },
  webUrl: null,
  isAppResponding: false,
  lastReload: null,
  hasPubspecChanged: false,
  unhostedPlugins: [],
  unappliedFlavor: null,
};

export function isAppRunning({ phase }: PreviewStatus): boolean {
  return phase === 'running' || phase === 'reloading';
}
