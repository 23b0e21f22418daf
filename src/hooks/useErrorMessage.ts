import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PlatformError } from '@/platform/PlatformError';
import { AppError, type ErrorParameters, getErrorText } from '@/services/core/AppError';
import { formatBytes } from '@/utils/format';

/** Returns a function that words any thrown value for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error) => {
      const defaultValue = t('errors.unknown', { detail: getErrorText(error) });
      if (error instanceof AppError) {
        const replace = formatParameters(error.parameters);
        return i18n.t(`${error.namespace}:errors.${String(error.code)}`, { replace, defaultValue });
      }
      if (error instanceof PlatformError)
        return i18n.t(`common:platformErrors.${error.code}`, { defaultValue });
      return defaultValue;
    },
    [t, i18n],
  );
}

function formatParameters(parameters: ErrorParameters): ErrorParameters {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      name.endsWith('Bytes') ? formatBytes(Number(value)) : value,
    ]),
  );
}
