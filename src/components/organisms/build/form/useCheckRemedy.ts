import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/molecules/Action';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { BuildCheck } from '@/services/build/BuildChecker';
import type { KeyProblem } from '@/services/build/BuildFailure';

import { useErrorToast } from '../../common/useErrorToast';
import { useBuildActions } from '../useBuildActions';
import type { BuildFormState } from './BuildFormState';
import { useOptionPickers } from './useOptionPickers';

/** Returns a function that gives a check's one-tap remedy, if it has one. */
export function useCheckRemedy(form: BuildFormState): (check: BuildCheck) => Action | undefined {
  const { project, options, updateOptions, reload } = form;
  const { t } = useTranslation('build');
  const { builds } = useServices();
  const { openLocation } = useBuildActions();
  const { keys, createKey, pickKey, pickFlavor } = useOptionPickers(form);
  const showError = useErrorToast();

  function getKeyRemedy(problem: KeyProblem): Action {
    const { signingKeyId } = options;
    if (problem === 'locked' && signingKeyId !== null) {
      return { label: t('checks.fix'), onPress: () => router.navigate(routes.signingKey(signingKeyId)) };
    }
    return keys.length === 0
      ? { label: t('checks.create'), onPress: createKey }
      : { label: t('checks.choose'), onPress: pickKey };
  }

  return (check) => {
    switch (check.kind) {
      case 'keyUnusable':
        return getKeyRemedy(check.problem);
      case 'flavorRequired':
        return { label: t('checks.choose'), onPress: pickFlavor };
      case 'insufficientStorage':
        return { label: t('checks.freeUp'), onPress: () => router.navigate(routes.settings) };
      case 'versionCodeUsed':
        return {
          label: t('checks.use', { value: check.nextVersionCode }),
          onPress: () => builds.setVersionCode(project, check.nextVersionCode).then(reload, showError),
        };
      case 'keyChanged': {
        const canUseDebugKey = check.previousAlias === null && options.mode !== 'release';
        if (check.previousKeyId === null && !canUseDebugKey) return undefined;
        return {
          label: t('checks.useSameKey'),
          onPress: () => updateOptions({ signingKeyId: check.previousKeyId }),
        };
      }
      default: {
        const location = 'location' in check ? check.location : null;
        return location
          ? { label: t('checks.open'), onPress: () => openLocation(project.id, location) }
          : undefined;
      }
    }
  };
}
