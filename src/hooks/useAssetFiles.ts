import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Project } from '@/services/projects/Project';
import { findMissingAssets } from '@/services/pubspec/assetFiles';

import { useServices } from './useServices';

/** The app's source files, relative to its pubspec.yaml. */
export function useAppFilePaths(project: Project) {
  const { search } = useServices();
  return useQuery({
    queryKey: ['files', 'appFilePaths', project.id],
    queryFn: () => search.listSourceFiles({ ...project, rootDirectory: project.appDirectory }),
  });
}

export function useMissingAssets({ appDirectory }: Project, assetPaths: string[]): string[] {
  const { fileSystem } = useServices().platform;
  const { data = [] } = useQuery({
    queryKey: ['files', 'missingAssets', appDirectory, assetPaths],
    queryFn: () => findMissingAssets(fileSystem, appDirectory, assetPaths),
    placeholderData: keepPreviousData,
  });
  return data;
}
