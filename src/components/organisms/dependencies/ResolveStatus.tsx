import { useTranslation } from 'react-i18next';

import { useResolveState } from '@/hooks/useProjectPackages';
import { useServices } from '@/hooks/useServices';
import { createPubError } from '@/services/dependencies/pubFailure';

import { FailureNotice } from './FailureNotice';
import { StatusCard } from './StatusCard';

type Props = { projectId: string };

export function ResolveStatus({ projectId }: Props) {
  const { t } = useTranslation('dependencies');
  const { resolver } = useServices().packages;
  const state = useResolveState(projectId);
  if (state?.status === 'resolving') return <StatusCard isActive title={t('operation.resolving')} />;
  if (state?.status !== 'failed') return null;
  return (
    <FailureNotice
      title={t('operation.resolveFailed')}
      error={createPubError(state.failure)}
      onRetry={() => resolver.retryResolve(projectId)}
      onDismiss={() => resolver.clearState(projectId)}
    />
  );
}
