import { presentOverlay, useOverlayStore } from '@/components/overlays/overlayStore';
import { useServices } from '@/hooks/useServices';
import type { Artifact, FileManager } from '@/services/handoff/HandoffService';

import { type FileManagerChoice, FileManagerSheet } from './FileManagerSheet';
import { InstallStepsSheet } from './InstallStepsSheet';

/** Returns a function that settles where an APK goes, and explains the first handoff. Null is a dismissal. */
export function useFileManagerChoice(): (artifact: Artifact) => Promise<FileManager | null> {
  const { handoff, settings } = useServices();
  const overlays = useOverlayStore();

  async function askForFileManager(fileName: string, fileManagers: FileManager[]) {
    const choice = await presentOverlay<FileManagerChoice | null>(overlays, (close) => (
      <FileManagerSheet fileName={fileName} fileManagers={fileManagers} onClose={close} />
    ));
    if (choice?.isRemembered) await settings.updateSettings({ rememberedFileManager: choice.fileManager.id });
    return choice?.fileManager ?? null;
  }

  async function explainFirstHandoff(fileName: string, fileManager: FileManager): Promise<boolean> {
    if (settings.store.getState().hasSeenHandoffExplanation) return true;
    const isConfirmed = await presentOverlay<boolean>(overlays, (close) => (
      <InstallStepsSheet fileName={fileName} fileManager={fileManager} onClose={close} />
    ));
    if (isConfirmed) await settings.updateSettings({ hasSeenHandoffExplanation: true });
    return isConfirmed;
  }

  return async (artifact) => {
    const fileManagers = await handoff.listFileManagers(artifact);
    const fileManager =
      handoff.findDefaultFileManager(fileManagers) ??
      (await askForFileManager(artifact.fileName, fileManagers));
    return fileManager && (await explainFirstHandoff(artifact.fileName, fileManager)) ? fileManager : null;
  };
}
