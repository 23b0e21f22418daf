import { basename, join } from 'pathe';

import type { ApkViewer } from '@/platform/handoff';
import { isPlatformError } from '@/platform/PlatformError';

import type { CoreServices } from '../core/CoreServices';
import { pathExists } from '../core/files';
import { exportFile } from './exportFile';
import { HandoffError } from './HandoffError';

const MIME_TYPES = { apk: 'application/vnd.android.package-archive', aab: 'application/octet-stream' };

export interface Artifact {
  path: string;
  /** The name that the user sees, such as `demo_app-1.0.0+1-release.apk`. */
  fileName: string;
  format: keyof typeof MIME_TYPES;
}

/** The system Files app takes no VIEW intent for an APK, so it is opened on a copy in Downloads. */
export type FileManager =
  { kind: 'systemFiles'; id: string } | { kind: 'viewer'; id: string; viewer: ApkViewer };

/** Hands a built file to other apps. It never starts the package installer. */
export class HandoffService {
  constructor(private readonly core: CoreServices) {}

  /** Rejects with `noFileManager` instead of returning an empty list. */
  async listFileManagers(artifact: Artifact): Promise<[FileManager, ...FileManager[]]> {
    await this.assertExists(artifact);
    const { fileHandoff } = this.core.platform;
    const [viewers, hasSystemFilesApp] = await Promise.all([
      fileHandoff.listApkViewers(artifact.path),
      fileHandoff.hasSystemFilesApp(),
    ]);
    // The installer matches the same intent, and aborts silently for an app that may not install packages.
    const fileManagers = viewers.filter((viewer) => !viewer.isPackageInstaller).map(toFileManager);
    if (hasSystemFilesApp) fileManagers.unshift({ kind: 'systemFiles', id: 'systemFiles' });

    const [first, ...others] = fileManagers;
    if (!first)
      throw new HandoffError('noFileManager', `No app other than an installer opens ${artifact.path}`);
    return [first, ...others];
  }

  /** The only choice, or the remembered one while it is installed. Null when the user has to choose. */
  findDefaultFileManager(fileManagers: FileManager[]): FileManager | null {
    const { rememberedFileManager } = this.core.settings.store.getState();
    return fileManagers.find(({ id }) => fileManagers.length === 1 || id === rememberedFileManager) ?? null;
  }

  /** Returns the location of the copy that the system Files app shows, or null for another file manager. */
  async openApk(artifact: Artifact, fileManager: FileManager): Promise<string | null> {
    const { fileHandoff } = this.core.platform;
    try {
      if (fileManager.kind === 'viewer') {
        await fileHandoff.openApkInViewer(await this.prepareNamedFile(artifact), fileManager.viewer);
        return null;
      }
      const location = await this.exportArtifact(artifact);
      await fileHandoff.openExportDirectory();
      return location;
    } catch (error) {
      if (!isPlatformError(error, 'activityNotFound')) throw error;
      await this.core.settings.updateSettings({ rememberedFileManager: null });
      throw new HandoffError('noFileManager', `File manager ${fileManager.id} did not start`);
    }
  }

  async shareArtifact(artifact: Artifact): Promise<void> {
    const path = await this.prepareNamedFile(artifact);
    await this.core.platform.fileHandoff.shareFile(path, MIME_TYPES[artifact.format]);
  }

  /** Returns where the copy went, such as `Download/Pipit/demo_app-1.0.0+1-release.apk`. */
  async exportArtifact(artifact: Artifact): Promise<string> {
    await this.assertExists(artifact);
    const { platform, backgroundWork, i18n } = this.core;
    return backgroundWork.runWithHold(i18n.t('handoff:exporting', { fileName: artifact.fileName }), () =>
      exportFile(platform, { ...artifact, mimeType: MIME_TYPES[artifact.format] }),
    );
  }

  /** Other apps show a file's name on disk. Where that is not `fileName`, they get a copy in the cache. */
  private async prepareNamedFile(artifact: Artifact): Promise<string> {
    await this.assertExists(artifact);
    if (basename(artifact.path) === artifact.fileName) return artifact.path;
    const { fileSystem, config } = this.core.platform;
    const copyDirectory = join(config.cacheDirectory, 'handoff');
    const copyPath = join(copyDirectory, artifact.fileName);
    await fileSystem.remove(copyDirectory);
    await fileSystem.copy(artifact.path, copyPath);
    return copyPath;
  }

  private async assertExists({ path }: Artifact): Promise<void> {
    if (!(await pathExists(this.core.platform.fileSystem, path))) {
      throw new HandoffError('artifactMissing', `No file exists at ${path}`);
    }
  }
}

function toFileManager(viewer: ApkViewer): FileManager {
  return { kind: 'viewer', id: `${viewer.packageName}/${viewer.className}`, viewer };
}
