import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { HandoffError } from '@/services/handoff/HandoffError';
import type { Artifact } from '@/services/handoff/HandoffService';

import { useErrorToast } from '../common/useErrorToast';
import { useFileManagerChoice } from './useFileManagerChoice';

type HandoffAction = (artifact: Artifact, onBuildAgain: () => void) => Promise<void>;

/** Each action shows its own sheets, toasts and errors. A missing file gives a message that offers `onBuildAgain`. */
export function useArtifactHandoff(): Record<'openApk' | 'shareArtifact' | 'exportArtifact', HandoffAction> {
  const { t } = useTranslation('handoff');
  const { handoff } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const chooseFileManager = useFileManagerChoice();

  const openApk = withErrorHandling(async (artifact) => {
    const fileManager = await chooseFileManager(artifact);
    const location = fileManager && (await handoff.openApk(artifact, fileManager));
    if (location) toast.success(t('exported', { location }));
  });
  const shareArtifact = withErrorHandling((artifact) => handoff.shareArtifact(artifact));
  const exportArtifact = withErrorHandling(async (artifact) => {
    toast.success(t('exported', { location: await handoff.exportArtifact(artifact) }));
  });

  function withErrorHandling(action: (artifact: Artifact) => Promise<void>): HandoffAction {
    return (artifact, onBuildAgain) =>
      action(artifact).catch(async (error: unknown) => {
        if (!(error instanceof HandoffError)) showError(error);
        else if (error.code === 'noFileManager') await offerOtherHandoffs(artifact, onBuildAgain);
        else await offerBuildAgain(onBuildAgain);
      });
  }

  async function offerOtherHandoffs(artifact: Artifact, onBuildAgain: () => void) {
    const choice = await dialogs.choose({
      title: t('errors.noFileManager'),
      message: t('noFileManager.message'),
      choices: [
        { value: 'export', label: t('noFileManager.export') },
        { value: 'share', label: t('noFileManager.share') },
      ],
    });
    if (choice === 'export') await exportArtifact(artifact, onBuildAgain);
    if (choice === 'share') await shareArtifact(artifact, onBuildAgain);
  }

  async function offerBuildAgain(onBuildAgain: () => void) {
    const isConfirmed = await dialogs.confirm({
      title: t('errors.artifactMissing'),
      message: t('artifactMissing.message'),
      confirmLabel: t('artifactMissing.buildAgain'),
    });
    if (isConfirmed) onBuildAgain();
  }

  return { openApk, shareArtifact, exportArtifact };
}
