import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/services/core/describeError';

/** Returns a function that words any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { i18n } = useTranslation();
  const { language } = i18n;
  return useCallback((error) => describeError(i18n, error, language), [i18n, language]);
}
