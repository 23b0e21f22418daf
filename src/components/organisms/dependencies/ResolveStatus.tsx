import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { Notice } from '@/components/molecules/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useProjectPackages, useResolveState } from '@/hooks/useProjectPackages';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import { createPubError } from '@/services/dependencies/pubFailure';
import type { Project } from '@/services/projects/Project';

import { FailureNotice } from './FailureNotice';
import { StatusCard } from './StatusCard';

type Props = { project: Project };

/** Why the project's packages are not resolved, if they are not. */
export function ResolveStatus({ project }: Props) {
  const { t } = useTranslation(['dependencies', 'ui']);
  const { resolver } = useServices().packages;
  const getErrorMessage = useErrorMessage();
  const state = useResolveState(project.id);
  const manifestError = useProjectPackages(project).error;

  if (manifestError) {
    const openManifest = () => router.navigate(routes.projectPage(project.id, 'manifest'));
    return (
      <Notice
        tone="danger"
        title={t('installed.invalidManifest')}
        message={getErrorMessage(manifestError)}
        action={{ label: t('installed.fixManifest'), onPress: openManifest }}
      />
    );
  }
  if (state?.status === 'resolving') {
    return (
      <StatusCard isActive title={t('operation.resolving')}>
        {state.cancel && <IconButton icon={X} label={t('ui:cancel')} onPress={state.cancel} />}
      </StatusCard>
    );
  }
  if (state?.status !== 'failed') return null;
  return (
    <FailureNotice
      title={t('operation.resolveFailed')}
      error={createPubError(state.failure)}
      onRetry={() => resolver.retryResolve(project.id)}
      onDismiss={() => resolver.clearState(project.id)}
    />
  );
}
