import type { i18n } from 'i18next';

import { PlatformError } from '@/platform/PlatformError';
import { formatBytes } from '@/utils/format';

import { AppError, type ErrorParameters, getErrorText } from './AppError';

/** Words any thrown value for the user. */
export function describeError(translator: i18n, error: unknown, language = translator.language): string {
  const defaultValue = translator.t('common:errors.unknown', { detail: getErrorText(error), lng: language });
  const options = { defaultValue, lng: language };
  if (error instanceof AppError) {
    const replace = formatParameters(error.parameters);
    return translator.t(`${error.namespace}:errors.${String(error.code)}`, { ...options, replace });
  }
  if (error instanceof PlatformError) return translator.t(`common:platformErrors.${error.code}`, options);
  return defaultValue;
}

function formatParameters(parameters: ErrorParameters): ErrorParameters {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      name.endsWith('Bytes') ? formatBytes(Number(value)) : value,
    ]),
  );
}
