import type { TFunction } from 'i18next';
import { basename } from 'pathe';

import type { BuildCheck } from '@/services/build/BuildChecker';
import { describeFailure } from '@/services/build/describeFailure';
import { formatBytes } from '@/utils/format';

export function describeCheck(check: BuildCheck, t: TFunction<'build'>): { title: string; message?: string } {
  switch (check.kind) {
    case 'keyUsable':
      return { title: t('checks.keyUsable', { year: check.validUntil.getFullYear() }) };
    case 'packagesAvailable':
    case 'packagesToDownload':
      return { title: t(`checks.${check.kind}`, { count: check.packageCount }) };
    case 'storageAvailable':
      return { title: t('checks.storageAvailable', { size: formatBytes(check.freeBytes) }) };
    case 'keyUnusable':
      return {
        title: t(`keyProblems.${check.problem}.title`),
        message: t(`keyProblems.${check.problem}.message`),
      };
    case 'insufficientStorage':
    case 'invalidPubspec':
    case 'flavorRequired':
      return describeFailure(check, t);
    case 'analysisErrors':
      return { title: t('checks.analysisErrors', { count: check.errorCount }), message: check.detail };
    case 'toolMismatch': {
      const { tool, requiredVersion, bundledVersion, location } = check;
      return {
        title: t('checks.toolMismatch', { tool: t(`checks.tools.${tool}`), requiredVersion }),
        message: t('checks.toolMismatchHint', {
          bundledVersion,
          fileName: basename(location.path),
          lineNumber: location.lineNumber,
        }),
      };
    }
    case 'internetPermissionMissing':
      return {
        title: t('checks.internetPermissionMissing'),
        message: t('checks.internetPermissionHint', { packageName: check.packageName }),
      };
    case 'packagesMissing':
      return {
        title: t('checks.packagesMissing', { packageNames: check.packageNames.join(', ') }),
        message: t('checks.packagesMissingHint'),
      };
    case 'versionCodeUsed':
      return {
        title: t('checks.versionCodeUsed', { versionCode: check.versionCode }),
        message: t('checks.versionCodeHint'),
      };
    case 'keyChanged':
      return {
        title: t('checks.keyChanged', {
          number: check.buildNumber,
          alias: check.previousAlias ?? t('debugKey'),
        }),
        message: t('checks.keyChangedHint'),
      };
  }
}
