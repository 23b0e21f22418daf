import { relative } from 'pathe';

import type { Project } from '../projects/Project';
import type { Pubspec } from '../pubspec/pubspec';
import { findLineNumber, listFlavors, readProjectFile } from './androidProject';
import type { BuildDependencies } from './BuildDependencies';
import type { KeyProblem, SourceError, SourceLocation } from './BuildFailure';
import type { BuildHistory } from './BuildHistory';
import type { BuildOptions } from './BuildOptions';
import { findKeyProblem, measureStorage } from './prerequisites';
import { readProjectPubspec } from './projectPubspec';
import { findToolMismatches, type ToolMismatch } from './toolMismatches';

const NETWORK_PACKAGE_NAMES = ['http', 'dio'];

type BlockingCheck =
  | { kind: 'keyUnusable'; problem: KeyProblem }
  | { kind: 'insufficientStorage'; shortfallBytes: number }
  | ({ kind: 'invalidPubspec' } & SourceError)
  | { kind: 'flavorRequired' };

type WarningCheck =
  | ({ kind: 'analysisErrors'; errorCount: number } & SourceError)
  | ({ kind: 'toolMismatch' } & ToolMismatch)
  | { kind: 'internetPermissionMissing'; packageName: string; location: SourceLocation }
  | { kind: 'packagesMissing'; packageNames: string[] }
  | { kind: 'versionCodeUsed'; versionCode: number; nextVersionCode: number }
  | { kind: 'keyChanged'; buildNumber: number; previousKeyId: string | null; previousAlias: string | null };

type PassedCheck =
  | { kind: 'keyUsable'; validUntil: Date }
  | { kind: 'packagesAvailable'; packageCount: number }
  | { kind: 'packagesToDownload'; packageCount: number }
  | { kind: 'storageAvailable'; freeBytes: number };

export type BuildCheck =
  | ({ severity: 'blocking' } & BlockingCheck)
  | ({ severity: 'warning' } & WarningCheck)
  | ({ severity: 'passed' } & PassedCheck);

/** "Before you build". The two checks that wait for a tool are separate, so that the rest show at once. */
export class BuildChecker {
  constructor(
    private readonly dependencies: BuildDependencies,
    private readonly history: BuildHistory,
  ) {}

  /** Reads files and records, and starts no process. */
  async checkProject(project: Project, options: BuildOptions): Promise<BuildCheck[]> {
    const checks = await Promise.all([
      this.checkPubspec(project, options),
      this.checkStorage(project),
      this.checkFlavor(project, options),
      this.checkKeyChange(project, options),
    ]);
    return checks.flat();
  }

  async checkKey(options: Pick<BuildOptions, 'mode' | 'signingKeyId'>): Promise<BuildCheck[]> {
    const problem = await findKeyProblem(this.dependencies, options);
    if (problem) return [{ severity: 'blocking', kind: 'keyUnusable', problem }];
    if (options.signingKeyId === null) return [];
    const { validUntil } = await this.dependencies.signing.getKey(options.signingKeyId);
    return [{ severity: 'passed', kind: 'keyUsable', validUntil }];
  }

  async checkAnalysis(project: Project, signal?: AbortSignal): Promise<BuildCheck[]> {
    const problems = (await this.dependencies.analysis.getProblems(project, signal)) ?? [];
    const errors = problems.filter(({ severity }) => severity === 'error');
    const [first] = errors;
    if (!first) return [];
    const location = { path: relative(project.appDirectory, first.path), lineNumber: first.lineNumber };
    return [
      {
        severity: 'warning',
        kind: 'analysisErrors',
        errorCount: errors.length,
        detail: first.message,
        location,
      },
    ];
  }

  private async checkPubspec(project: Project, options: BuildOptions): Promise<BuildCheck[]> {
    const result = await readProjectPubspec(this.dependencies, project);
    if (result.error) return [{ severity: 'blocking', kind: 'invalidPubspec', ...result.error }];
    const isRelease = options.mode === 'release';
    const checks = await Promise.all([
      this.checkPackages(project),
      this.checkTools(project),
      isRelease ? this.checkInternetPermission(project, result.pubspec, options) : [],
      isRelease ? this.checkVersionCode(project, result.pubspec, options) : [],
    ]);
    return checks.flat();
  }

  private async checkStorage(project: Project): Promise<BuildCheck[]> {
    const { freeBytes, shortfallBytes } = await measureStorage(this.dependencies, project);
    if (shortfallBytes > 0) return [{ severity: 'blocking', kind: 'insufficientStorage', shortfallBytes }];
    return [{ severity: 'passed', kind: 'storageAvailable', freeBytes }];
  }

  private async checkFlavor(project: Project, { flavor }: BuildOptions): Promise<BuildCheck[]> {
    if (flavor !== null) return [];
    const flavors = await listFlavors(this.dependencies.platform.fileSystem, project);
    return flavors.length > 0 ? [{ severity: 'blocking', kind: 'flavorRequired' }] : [];
  }

  private async checkPackages(project: Project): Promise<BuildCheck[]> {
    const { packages, network } = this.dependencies;
    const { packageCount, missingPackageNames: packageNames } =
      await packages.getPackageAvailability(project);
    if (packageNames.length === 0) {
      return packageCount === 0 ? [] : [{ severity: 'passed', kind: 'packagesAvailable', packageCount }];
    }
    return network.isOnline()
      ? [{ severity: 'passed', kind: 'packagesToDownload', packageCount: packageNames.length }]
      : [{ severity: 'warning', kind: 'packagesMissing', packageNames }];
  }

  private async checkTools(project: Project): Promise<BuildCheck[]> {
    const mismatches = await findToolMismatches(this.dependencies, project);
    return mismatches.map((mismatch) => ({ severity: 'warning', kind: 'toolMismatch', ...mismatch }));
  }

  /** Flutter's template grants INTERNET to debug and profile builds only. */
  private async checkInternetPermission(
    project: Project,
    { dependencies }: Pubspec,
    { flavor }: BuildOptions,
  ): Promise<BuildCheck[]> {
    const packageName = dependencies.find(({ name }) => NETWORK_PACKAGE_NAMES.includes(name))?.name;
    if (packageName === undefined) return [];
    const manifests = await Promise.all(
      ['main', 'release', ...(flavor === null ? [] : [flavor])].map((sourceSet) =>
        readProjectFile(
          this.dependencies.platform.fileSystem,
          project,
          `android/app/src/${sourceSet}/AndroidManifest.xml`,
        ),
      ),
    );
    const [mainManifest] = manifests;
    const isGranted = manifests.some((manifest) =>
      manifest?.text.replace(/<!--[^]*?-->/g, '').includes('android.permission.INTERNET'),
    );
    if (isGranted || !mainManifest) return [];
    const location = {
      path: mainManifest.path,
      lineNumber: findLineNumber(mainManifest.text, /<application\b/),
    };
    return [{ severity: 'warning', kind: 'internetPermissionMissing', packageName, location }];
  }

  private async checkVersionCode(
    project: Project,
    { versionCode }: Pubspec,
    { mode, format, flavor }: BuildOptions,
  ): Promise<BuildCheck[]> {
    const filter = { projectId: project.id, status: 'succeeded', mode, format, flavor } as const;
    const usedCodes = await this.history.listVersionCodes(filter);
    if (!usedCodes.includes(versionCode)) return [];
    return [
      {
        severity: 'warning',
        kind: 'versionCodeUsed',
        versionCode,
        nextVersionCode: Math.max(...usedCodes) + 1,
      },
    ];
  }

  private async checkKeyChange(
    project: Project,
    { mode, format, flavor, signingKeyId }: BuildOptions,
  ): Promise<BuildCheck[]> {
    if (mode === 'release' && signingKeyId === null) return [];
    const previous = await this.history.findLatestBuild({
      projectId: project.id,
      status: 'succeeded',
      format,
      flavor,
    });
    if (!previous || previous.signingKeyId === signingKeyId) return [];
    // A key that was deleted and imported again has a new id and the same certificate.
    const keys = await this.dependencies.signing.listKeys();
    const previousKeyId = keys.find(({ sha256 }) => sha256 === previous.keySha256)?.id ?? null;
    if (signingKeyId !== null && signingKeyId === previousKeyId) return [];
    const { number: buildNumber, keyAlias: previousAlias } = previous;
    return [{ severity: 'warning', kind: 'keyChanged', buildNumber, previousKeyId, previousAlias }];
  }
}
