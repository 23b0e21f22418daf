import type { BuildService } from '../build/BuildService';
import type { CoreServices } from '../core/CoreServices';
import type { PackageService } from '../dependencies/PackageService';
import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import type { ComponentService } from '../toolchainComponents/ComponentService';
import { PreviewError, ToolOutputError } from './PreviewError';
import type { PreviewTarget } from './previewState';

export interface PreviewDependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
  packages: PackageService;
  components: ComponentService;
  builds: BuildService;
}

const BLOCKERS = ['engineUnsupported', 'engineMissing', 'webComponentMissing'] as const;

export type PreviewBlocker = (typeof BLOCKERS)[number];

/** Android 11, which can show a surface of another process. */
const MIN_ENGINE_API_LEVEL = 30;

/** Why `target` cannot run on this device, or null when it can. */
export function findBlocker(
  target: PreviewTarget,
  apiLevel: number,
  components: Pick<ComponentService, 'isInstalled'>,
): PreviewBlocker | null {
  if (target === 'web') return components.isInstalled('webPreview') ? null : 'webComponentMissing';
  if (apiLevel < MIN_ENGINE_API_LEVEL) return 'engineUnsupported';
  return components.isInstalled('debugEngine') ? null : 'engineMissing';
}

export function isBlockerError(error: unknown): boolean {
  return error instanceof PreviewError && BLOCKERS.some((blocker) => blocker === error.code);
}

export async function assertRunnable(
  { platform, components, projects }: PreviewDependencies,
  project: Project,
  target: PreviewTarget,
): Promise<void> {
  const { apiLevel } = await platform.toolchain.getDeviceInfo();
  const blocker = findBlocker(target, apiLevel, components);
  if (blocker) throw new PreviewError(blocker, `The ${target} preview cannot start: ${blocker}`);
  await projects.assertTrusted(project.id);
}

export async function resolvePackages(packages: PackageService, project: Project, signal: AbortSignal) {
  const resolve = () => packages.resolvePackages(project, { signal });
  const result = await packages.withPackageLock(project, resolve, signal);
  if (result.status !== 'failed') return;

  const { failure } = result;
  if (failure.kind === 'missingPackage') {
    const { packageName } = failure;
    throw new PreviewError('missingPackage', `Package ${packageName} is not available`, { packageName });
  }
  throw new ToolOutputError('packagesFailed', 'output' in failure ? failure.output : failure.explanation);
}
