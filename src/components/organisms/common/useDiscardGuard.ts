import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';

/** Asks before a form with typed text is left. Call the returned function to leave without the question. */
export function useDiscardGuard(hasInput: boolean): () => void {
  const { t } = useTranslation('common');
  const dialogs = useDialogs();
  const [isReleased, setIsReleased] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void) {
    const isConfirmed = await dialogs.confirm({
      title: t('discard.title'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsReleased(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(hasInput && !isReleased, ({ repeat }) => {
    void confirmDiscard(repeat);
  });
  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
