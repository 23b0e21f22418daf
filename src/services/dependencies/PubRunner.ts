import type { CoreServices } from '../core/CoreServices';
import type { Project } from '../projects/Project';
import { getCacheId, listCacheEntries } from './cacheLayout';
import { matchesLockedPackage } from './isResolutionCurrent';
import { listHostedPackages, type LockFile, parseLockFile } from './lockFile';
import { classifyPubFailure, type PubFailure } from './pubFailure';
import { readLockText, readPubspec, writeLockText } from './pubFiles';

const PUB_TIMEOUT_MS = 900_000;
// The default of 7 attempts takes half a minute to report a registry that refuses connections.
const ONLINE_ENVIRONMENT = { PUB_MAX_HTTP_RETRIES: '3' };

export interface PubOptions {
  signal?: AbortSignal;
  onOutput?: (text: string) => void;
}

interface PubResult {
  stdout: string;
  failure: PubFailure | null;
}

/** Runs `flutter pub`. The caller holds the project's package lock. */
export class PubRunner {
  constructor(private readonly core: CoreServices) {}

  async runPub(project: Project, args: string[], { signal, onOutput }: PubOptions): Promise<PubResult> {
    const { processes, backgroundWork, network, i18n } = this.core;
    const title = i18n.t('dependencies:notification', { name: project.name });
    const { exitCode, stdout, stderr } = await backgroundWork.runWithHold(title, () =>
      processes.runCommand({
        tool: 'flutter',
        args: ['pub', ...args],
        workingDirectory: project.appDirectory,
        environment: network.isOnline() ? ONLINE_ENVIRONMENT : {},
        timeoutMs: PUB_TIMEOUT_MS,
        signal,
        onOutput: (_, text) => onOutput?.(text),
      }),
    );
    const failure = exitCode === 0 ? null : classifyPubFailure(stderr || stdout, args.includes('--offline'));
    return { stdout, failure };
  }

  /** `pub get`, from the cache alone when the device is offline. Resolves to null when it succeeds. */
  async getPackages(project: Project, options: PubOptions): Promise<PubFailure | null> {
    if (this.core.network.isOnline()) return (await this.runPub(project, ['get'], options)).failure;

    const { fileSystem } = this.core.platform;
    const lockText = await readLockText(fileSystem, project);
    const { failure } = await this.runPub(project, ['get', '--offline'], options);
    if (failure) return failure;

    const packageName = await this.findSubstitutedPackage(project, parseLockFile(lockText));
    if (packageName === undefined) return null;
    await writeLockText(fileSystem, project, lockText);
    options.onOutput?.(`${this.core.i18n.t('dependencies:lockedVersionMissing', { name: packageName })}\n`);
    return { kind: 'missingPackage', packageName };
  }

  /** `pub get` for exactly the versions in the lock file, which it leaves as it is. */
  async getLockedPackages(project: Project, options: PubOptions): Promise<PubFailure | null> {
    const lockFile = parseLockFile(await readLockText(this.core.platform.fileSystem, project));
    const [uncachedPackage] = await this.listUncachedPackages(lockFile);
    const isOnline = this.core.network.isOnline();
    if (uncachedPackage && !isOnline) return { kind: 'missingPackage', packageName: uncachedPackage.name };
    const needsNetwork =
      uncachedPackage !== undefined || [...lockFile.values()].some(({ source }) => source === 'git');
    const args = ['get', '--enforce-lockfile', ...(isOnline && needsNetwork ? [] : ['--offline'])];
    return (await this.runPub(project, args, options)).failure;
  }

  /** Offline, pub silently takes another version when the locked one has left the cache. */
  private async findSubstitutedPackage(project: Project, previousLockFile: LockFile) {
    const { fileSystem } = this.core.platform;
    const uncachedPackages = await this.listUncachedPackages(previousLockFile);
    if (uncachedPackages.length === 0) return undefined;
    const lockFile = parseLockFile(await readLockText(fileSystem, project));
    const pubspec = await readPubspec(fileSystem, project.appDirectory);
    const declared = pubspec
      ? [...pubspec.dependencyOverrides, ...pubspec.dependencies, ...pubspec.devDependencies]
      : [];
    return uncachedPackages.find((locked) => {
      const dependency = declared.find(({ name }) => name === locked.name);
      const isStillAllowed = !dependency || matchesLockedPackage(dependency, locked);
      return isStillAllowed && (lockFile.get(locked.name)?.version ?? locked.version) !== locked.version;
    })?.name;
  }

  private async listUncachedPackages(lockFile: LockFile) {
    const cacheIds = new Set((await listCacheEntries(this.core.platform)).map(({ cacheId }) => cacheId));
    return listHostedPackages(lockFile).filter((locked) => !cacheIds.has(getCacheId(locked)));
  }
}
