import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';

import { useErrorToast } from './useErrorToast';

/** Returns a function that copies text and says so, by default with "Copied". */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const { systemShell } = useServices().platform;
  const { t } = useTranslation();
  const toast = useToast();
  const showError = useErrorToast();
  return (text, confirmation = t('copied')) =>
    systemShell.copyText(text).then(() => toast.success(confirmation), showError);
}
