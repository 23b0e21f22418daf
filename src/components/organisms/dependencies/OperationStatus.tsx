import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { usePackageOperation } from '@/hooks/useProjectPackages';
import { useServices } from '@/hooks/useServices';
import { isOperationActive } from '@/services/dependencies/PackageOperations';
import type { Project } from '@/services/projects/Project';

import { FailureNotice } from './FailureNotice';
import { LogSheet } from './LogSheet';
import { ResolveStatus } from './ResolveStatus';
import { StatusCard } from './StatusCard';

type Props = { project: Project };

/** The progress or the outcome of the user's last operation, or else of the automatic resolving. */
export function OperationStatus({ project }: Props) {
  const { t } = useTranslation(['dependencies', 'ui']);
  const { operations } = useServices().packages;
  const operation = usePackageOperation(project.id);
  const [isLogOpen, setIsLogOpen] = useState(false);
  // A toast confirms a package that was added or removed.
  const isConfirmedByToast = operation?.status === 'succeeded' && operation.packageName !== undefined;
  if (!operation || operation.status === 'cancelled' || isConfirmedByToast) {
    if (isLogOpen) setIsLogOpen(false);
    return <ResolveStatus project={project} />;
  }

  const { kind, packageName: name = '', log } = operation;
  const dismissOperation = () => operations.dismissOperation(project.id);
  const isActive = isOperationActive(operation);
  const title = t(`operation.${operation.status === 'waiting' ? 'running' : operation.status}.${kind}`, {
    name,
  });
  const lastLine = log.trimEnd().split('\n').at(-1);
  return (
    <>
      {operation.status === 'failed' ? (
        <FailureNotice
          title={title}
          error={operation.error}
          note={kind === 'generate' ? undefined : t('operation.unchanged')}
          log={log}
          onDismiss={dismissOperation}
        />
      ) : (
        <StatusCard
          isActive={isActive}
          title={title}
          detail={operation.status === 'waiting' ? t('operation.waiting') : isActive ? lastLine : undefined}
        >
          <IconButton icon={ScrollText} label={t('operation.showLog')} onPress={() => setIsLogOpen(true)} />
          <IconButton
            icon={X}
            label={t(isActive ? 'ui:cancel' : 'ui:dismiss')}
            onPress={isActive ? () => operations.cancelOperation(project.id) : dismissOperation}
          />
        </StatusCard>
      )}
      <LogSheet isOpen={isLogOpen} subtitle={title} log={log} onClose={() => setIsLogOpen(false)} />
    </>
  );
}
