import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import type { ManifestDraft } from '@/hooks/useManifestDraft';
import { PubspecError } from '@/services/pubspec/PubspecError';

import { useErrorToast } from '../common/useErrorToast';

/** Returns a function that saves the draft, and asks which version to keep after a conflict. */
export function useManifestSaving(draft: ManifestDraft): () => Promise<void> {
  const { t } = useTranslation('manifest');
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();

  async function resolveConflict() {
    const choice = await dialogs.choose({
      title: t('conflictTitle'),
      message: t('conflictMessage'),
      choices: [
        { value: 'mine', label: t('keepMine') },
        { value: 'theirs', label: t('keepTheirs') },
      ],
    });
    if (choice === 'theirs') await draft.discardEdits();
    if (choice === 'mine') await draft.overwriteFile().then(() => toast.success(t('saved')), showError);
  }

  return () =>
    draft.saveEdits().then(
      () => toast.success(t('saved')),
      (error: unknown) =>
        error instanceof PubspecError && error.code === 'editConflict' ? resolveConflict() : showError(error),
    );
}
