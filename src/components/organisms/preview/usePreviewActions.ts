import { join } from 'pathe';

import { useServices } from '@/hooks/useServices';
import type { PreviewTarget } from '@/services/preview/previewState';
import type { SourceLocation } from '@/services/preview/sourceLocations';
import type { Project } from '@/services/projects/Project';

import { useErrorToast } from '../common/useErrorToast';
import { useOpenSource } from '../common/useOpenSource';
import { useTrustGate } from '../common/useTrustGate';

/** Each action reports its own failure: a failed start in the pane, and anything else in a toast. */
export function usePreviewActions(project: Project) {
  const { preview, editor } = useServices();
  const confirmTrust = useTrustGate();
  const openSource = useOpenSource();
  const showError = useErrorToast();

  async function startPreview(target?: PreviewTarget) {
    if (await confirmTrust(project.id)) void Promise.allSettled([preview.startPreview(project, target)]);
  }

  async function saveAndReload() {
    await editor.saveAll(project);
    // Saving a Dart file has started a reload already.
    if (preview.store.getState().status.phase === 'running') await preview.reloadPreview(project.id);
  }

  async function saveAndRestart() {
    await editor.saveAll(project);
    await Promise.allSettled([preview.restartPreview(project.id)]);
  }

  return {
    run: (target?: PreviewTarget) => startPreview(target).catch(showError),
    reload: () => saveAndReload().catch(showError),
    restart: () => saveAndRestart().catch(showError),
    stop: () => preview.stopPreview().catch(showError),
    openLocation: ({ path, lineNumber }: SourceLocation) =>
      openSource(project, join(project.appDirectory, path), lineNumber),
  };
}
