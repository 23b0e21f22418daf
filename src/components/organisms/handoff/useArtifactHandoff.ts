// SKELETON: the owner replaces this file and keeps these signatures working.

export interface Artifact {
  path: string;
  /** The name that the user sees, such as `demo_app-1.0.0+1-release.apk`. */ fileName: string;
  format: 'apk' | 'aab';
}

/** Each action shows its own sheets, toasts and errors. A missing file gives a message that offers `onBuildAgain`. */
export function useArtifactHandoff(): Record<
  'openApk' | 'shareArtifact' | 'exportArtifact',
  (artifact: Artifact, onBuildAgain: () => void) => Promise<void>
> {
  const run = async () => {};
  return { openApk: run, shareArtifact: run, exportArtifact: run };
}
