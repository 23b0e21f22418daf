import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { isOperationActive } from '@/services/dependencies/PackageOperations';
import { readProjectPackages } from '@/services/dependencies/readProjectPackages';
import type { Project } from '@/services/projects/Project';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const UPDATES_STALE_TIME_MS = 300_000;

/** The project's manifest and lock file as they are on disk. */
export function useProjectPackages(project: Project) {
  const { fileSystem } = useServices().platform;
  return useQuery({
    queryKey: ['files', 'packages', project.id],
    queryFn: () => readProjectPackages(fileSystem, project),
  });
}

export function usePackageOperation(projectId: string) {
  return useStore(useServices().packages.operations.store, (operations) => operations[projectId]);
}

export function useIsPackageOperationActive(projectId: string): boolean {
  const { store } = useServices().packages.operations;
  return useStore(store, (operations) => isOperationActive(operations[projectId]));
}

export function useResolveState(projectId: string) {
  return useStore(useServices().packages.resolver.store, (states) => states[projectId]);
}

/** Asks the registry again only when the manifest or the lock file changes, or the device comes online. */
export function usePackageUpdates(project: Project) {
  const { packages } = useServices();
  const projectPackages = useProjectPackages(project);
  const isOnline = useIsOnline();
  const isOperationRunning = useIsPackageOperationActive(project.id);
  const { manifestText, lockText } = projectPackages.data ?? {};
  return useQuery({
    queryKey: ['registry', 'updates', project.id, manifestText, lockText, isOnline],
    queryFn: ({ signal }) => packages.listUpdates(project, signal),
    enabled: !projectPackages.isFetching && !isOperationRunning,
    staleTime: UPDATES_STALE_TIME_MS,
  });
}

export function useDependencyBackups(projectId: string) {
  const { backups } = useServices().packages;
  return useQuery({
    queryKey: ['packages', 'backups', projectId],
    queryFn: () => backups.listBackups(projectId),
  });
}
