import { router } from 'expo-router';
import { resolve } from 'pathe';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { SourceLocation } from '@/services/build/BuildFailure';
import type { BuildOptions } from '@/services/build/BuildOptions';
import { type BuildRecord, getArtifactFileName } from '@/services/build/BuildRecord';

import { useErrorToast } from '../common/useErrorToast';
import { useOpenSource } from '../common/useOpenSource';
import { useTrustGate } from '../common/useTrustGate';
import { useArtifactHandoff } from '../handoff/useArtifactHandoff';

/** What a user can do with a build, from any screen. Each action reports its own errors. */
export function useBuildActions() {
  const { t } = useTranslation('build');
  const { builds, projects } = useServices();
  const confirmTrust = useTrustGate();
  const openSource = useOpenSource();
  const handoff = useArtifactHandoff();
  const showError = useErrorToast();
  const dialogs = useDialogs();
  const toast = useToast();

  async function startBuild(projectId: string, options: BuildOptions): Promise<void> {
    try {
      if (!(await confirmTrust(projectId))) return;
      router.navigate(routes.build(await builds.enqueueBuild(await projects.getProject(projectId), options)));
    } catch (error) {
      showError(error);
    }
  }

  function handOffArtifact(action: keyof typeof handoff, record: BuildRecord): Promise<void> {
    const artifact = {
      path: record.outputPath ?? '',
      fileName: getArtifactFileName(record),
      format: record.format,
    };
    return handoff[action](artifact, () => void startBuild(record.projectId, record));
  }

  /** Resolves to whether the builds were deleted. */
  async function deleteBuilds(buildIds: string[]): Promise<boolean> {
    const count = buildIds.length;
    const isConfirmed = await dialogs.confirm({
      title: t('history.deleteTitle', { count }),
      message: t('history.deleteMessage'),
      confirmLabel: t('history.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await builds.history.deleteBuilds(buildIds);
      toast.success(t('history.deleted', { count }));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function openLocation(projectId: string, { path, lineNumber }: SourceLocation): Promise<void> {
    return projects
      .getProject(projectId)
      .then((project) => openSource(project, resolve(project.appDirectory, path), lineNumber), showError);
  }

  return { startBuild, handOffArtifact, deleteBuilds, openLocation };
}
