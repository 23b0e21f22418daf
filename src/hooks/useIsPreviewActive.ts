// SKELETON: the owner replaces this file and keeps these signatures working.

/** True from Run until Stop. The phone workspace then shows the preview below the code. */
export function useIsPreviewActive(projectId: string): boolean {
  return false;
}
