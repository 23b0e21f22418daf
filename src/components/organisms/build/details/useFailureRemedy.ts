import { router } from 'expo-router';
import FileCode from 'lucide-react-native/icons/file-code';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/molecules/Action';
import { useHeapRange } from '@/hooks/useBuildForm';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { BuildFailure } from '@/services/build/BuildFailure';
import type { BuildRecord } from '@/services/build/BuildRecord';

import { useErrorToast } from '../../common/useErrorToast';
import { getLogRoute } from '../buildLabels';
import { useBuildActions } from '../useBuildActions';

/** The one next step for a failure. Undefined when that step is Build again, which the action bar has. */
export function useFailureRemedy(record: BuildRecord, failure: BuildFailure): Action | undefined {
  const { t } = useTranslation('build');
  const { builds, projects, platform } = useServices();
  const { startBuild, openLocation } = useBuildActions();
  const heapRange = useHeapRange();
  const showError = useErrorToast();
  const { projectId, signingKeyId } = record;
  const formRoute = routes.projectPage(projectId, 'build');
  const dependenciesRoute = routes.projectPage(projectId, 'dependencies');
  const createLink = (label: string, route: string): Action => ({
    label,
    onPress: () => router.navigate(route),
  });

  async function addKeyPropertiesAndBuild() {
    await builds.createKeyProperties(await projects.getProject(projectId));
    await startBuild(projectId, record);
  }

  /** The form remembers the new limit, because the project's next build needs it too. */
  async function raiseHeapAndBuild(heapMb: number) {
    const project = await projects.getProject(projectId);
    await builds.options.saveOptions(project, { ...(await builds.options.getOptions(project)), heapMb });
    await startBuild(projectId, { ...record, heapMb });
  }

  if ('location' in failure && failure.location) {
    const { location } = failure;
    return {
      label: t('remedies.openLine', { fileName: basename(location.path), lineNumber: location.lineNumber }),
      icon: FileCode,
      onPress: () => openLocation(projectId, location),
    };
  }

  switch (failure.kind) {
    case 'missingPackage':
    case 'missingArtifact':
    case 'interrupted':
      return undefined;
    case 'undeclaredPackage':
    case 'versionConflict':
      return createLink(t('remedies.openDependencies'), dependenciesRoute);
    case 'missingGeneratedCode':
      return createLink(t('remedies.generateCode'), dependenciesRoute);
    case 'unknownFlavor':
    case 'flavorRequired':
      return createLink(t('remedies.chooseFlavor'), formRoute);
    case 'diskFull':
    case 'insufficientStorage':
      return createLink(t('remedies.freeUpStorage'), routes.settings);
    case 'missingKeyProperties':
      return {
        label: t('remedies.createKeyProperties'),
        onPress: () => addKeyPropertiesAndBuild().catch(showError),
      };
    case 'killedByAndroid':
      return {
        label: t('remedies.openDeveloperOptions'),
        onPress: () => platform.systemShell.openSettingsPage('developerOptions').catch(showError),
      };
    case 'outOfMemory': {
      const heapMb = heapRange?.sizesMb.find((sizeMb) => sizeMb > failure.heapMb);
      if (heapMb === undefined) return createLink(t('remedies.changeOptions'), formRoute);
      return {
        label: t('remedies.raiseHeap', { heapMb }),
        onPress: () => raiseHeapAndBuild(heapMb).catch(showError),
      };
    }
    case 'keyUnusable':
      return failure.problem === 'locked' && signingKeyId !== null
        ? createLink(t('remedies.openKey'), routes.signingKey(signingKeyId))
        : createLink(t('remedies.chooseKey'), formRoute);
    case 'signingFailed':
      return createLink(t('remedies.chooseKey'), formRoute);
    default:
      return createLink(t('remedies.openLog'), getLogRoute(record.id));
  }
}
