import { useCallback } from 'react';

import { useToast } from '@/components/overlays/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isCancellation } from '@/services/core/cancellation';

/** Returns a handler for `.catch` that shows the error. A cancellation is the user's own act and shows nothing. */
export function useErrorToast(): (error: unknown) => void {
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      if (!isCancellation(error)) toast.error(getErrorMessage(error));
    },
    [toast, getErrorMessage],
  );
}
