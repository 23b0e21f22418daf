import { join } from 'pathe';

import type { BuildService } from '../build/BuildService';
import { AppError } from '../core/AppError';
import type { CoreServices } from '../core/CoreServices';
import { getPackageDirectory, listCacheEntries } from '../dependencies/cacheLayout';
import type { PackageService } from '../dependencies/PackageService';
import type { PreviewService } from '../preview/PreviewService';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import { getContentDirectory } from '../toolchainComponents/componentFiles';

/** Relative to an app's directory. The next build writes them again, with no download. */
const BUILD_CACHE_PATHS = ['build', '.dart_tool/flutter_build'];

export const STORAGE_CATEGORIES = ['tools', 'projects', 'buildCaches', 'builds', 'packages'] as const;

export interface StorageUsage {
  bytesByCategory: Record<(typeof STORAGE_CATEGORIES)[number], number>;
  freeBytes: number;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
  packages: PackageService;
  builds: BuildService;
  preview: PreviewService;
}

export async function measureStorageUsage(dependencies: Dependencies): Promise<StorageUsage> {
  const { platform, directories } = dependencies;
  const { fileSystem, toolchain } = platform;
  const measurePaths = async (paths: string[]) =>
    (await Promise.all(paths.map(fileSystem.getTotalSize))).reduce((total, size) => total + size, 0);

  const [projects, { installed, bundled }] = await Promise.all([
    dependencies.projects.listProjects(),
    toolchain.getPayloadStatus(),
  ]);
  const packagePaths = await listDownloadedPackagePaths(
    dependencies,
    (installed ?? bundled)?.bundledPackages ?? [],
  );
  const [componentBytes, projectBytes, buildCaches, builds, packages, freeBytes] = await Promise.all([
    measurePaths([directories.components, getContentDirectory(dependencies, 'webPreview')]),
    measurePaths([directories.projects]),
    measurePaths(projects.flatMap(listBuildCachePaths)),
    measurePaths([directories.projectData]),
    measurePaths([...packagePaths, join(toolchain.layout.gradleUserHome, 'caches')]),
    fileSystem.getFreeBytes(),
  ]);

  // The payload's recorded size saves a walk over all of its files.
  const tools = (installed?.unpackedBytes ?? 0) + componentBytes;
  const sourceBytes = Math.max(0, projectBytes - buildCaches);
  return { freeBytes, bytesByCategory: { tools, projects: sourceBytes, buildCaches, builds, packages } };
}

export async function clearBuildCaches(dependencies: Dependencies): Promise<void> {
  const { projects, packages, builds, preview, platform, events } = dependencies;
  const previewPhase = preview.store.getState().status.phase;
  if (builds.hasActiveBuild() || ['starting', 'running', 'reloading'].includes(previewPhase)) {
    throw new AppError('settings', 'cachesInUse', 'A build or a preview is using the build directories');
  }
  for (const project of await projects.listProjects()) {
    // A build that starts meanwhile waits for this lock.
    await packages.withPackageLock(project, async () => {
      for (const path of listBuildCachePaths(project)) await platform.fileSystem.remove(path);
    });
    events.emit('filesChanged', { projectId: project.id });
  }
  events.emit('dataChanged', { scope: 'storage' });
}

function listBuildCachePaths({ appDirectory }: Project): string[] {
  return BUILD_CACHE_PATHS.map((path) => join(appDirectory, path));
}

/** Leaves out the bundled packages, which the payload's size includes. */
async function listDownloadedPackagePaths({ platform }: Dependencies, bundledPackages: string[]) {
  const hostedPaths = (await listCacheEntries(platform))
    .filter(({ name, version }) => !bundledPackages.includes(`${name}-${version}`))
    .map(({ cacheId }) => getPackageDirectory(platform, cacheId));
  return [...hostedPaths, join(platform.toolchain.layout.pubCacheDirectory, 'git')];
}
