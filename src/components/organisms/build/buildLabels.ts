import type { TFunction } from 'i18next';

import type { BuildRecord } from '@/services/build/BuildRecord';

export function joinLabels(labels: (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Such as `Release · APK · production`. */
export function formatVariant({ mode, format, flavor }: BuildRecord, t: TFunction<'build'>): string {
  return joinLabels([t(`modes.${mode}`), t(`shortFormats.${format}`), flavor]);
}

export function getLogRoute(buildId: string, action?: 'search') {
  return `/builds/${buildId}/log${action ? `?action=${action}` : ''}`;
}
