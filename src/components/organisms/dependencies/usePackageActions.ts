import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { PackageUpdate } from '@/services/dependencies/packageUpdates';
import type { Project } from '@/services/projects/Project';
import type { DependencySection } from '@/services/pubspec/pubspec';

import { useErrorToast } from '../common/useErrorToast';
import { useTrustGate } from '../common/useTrustGate';

export type PackageActions = ReturnType<typeof usePackageActions>;

/** Starts operations on a project's packages. Call it in the screen, whose `OperationStatus` shows failures. */
export function usePackageActions(project: Project) {
  const { packages } = useServices();
  const { t } = useTranslation('dependencies');
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const confirmTrust = useTrustGate();
  const isScreenOpen = useRef(true);

  useEffect(() => {
    isScreenOpen.current = true;
    return () => {
      isScreenOpen.current = false;
    };
  }, []);

  function reportOutcome(operation: Promise<void>, successMessage?: string): Promise<void> {
    return operation.then(
      () => {
        if (successMessage) toast.success(successMessage);
      },
      (error: unknown) => {
        if (!isScreenOpen.current) showError(error);
      },
    );
  }

  return {
    addPackage: (name: string, section: DependencySection) =>
      reportOutcome(packages.addPackage(project, name, section), t('operation.succeeded.add', { name })),

    removePackage: async (name: string, section: DependencySection) => {
      const isConfirmed = await dialogs.confirm({
        title: t('installed.removeTitle', { name }),
        message: t('installed.removeMessage'),
        confirmLabel: t('installed.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await reportOutcome(
        packages.removePackage(project, name, section),
        t('operation.succeeded.remove', { name }),
      );
    },

    updatePackages: (updates: PackageUpdate[]) => reportOutcome(packages.updatePackages(project, updates)),

    rollBack: (backupId: string) => reportOutcome(packages.rollBack(project, backupId)),

    generateCode: async () => {
      if (await confirmTrust(project.id).catch(showError))
        await reportOutcome(packages.generateCode(project));
    },
  };
}
