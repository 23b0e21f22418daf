import type { TFunction } from 'i18next';

import type { PackageUse } from '@/services/dependencies/packageUsage';

export function formatPackageUse(t: TFunction<'dependencies'>, { kind, projectName }: PackageUse): string {
  return kind === 'backup' ? t('cache.backupUse', { name: projectName }) : projectName;
}
