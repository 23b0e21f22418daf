import { basename, join } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';
import type { PickedFile } from '@/platform/handoff';

import type { CoreServices } from '../core/CoreServices';
import { assertFreeSpace } from '../core/freeSpace';
import { withStagingDirectory } from '../core/staging';
import type { EditorService } from '../editor/EditorService';
import { exportFile } from '../handoff/exportFile';
import { findFlutterApps } from './findFlutterApps';
import { isGeneratedDirectory } from './generatedDirectories';
import type { Project } from './Project';
import { ProjectError } from './ProjectError';
import type { ProjectService } from './ProjectService';
import { repairRepository } from './repairRepository';

const ZIP_MIME_TYPE = 'application/zip';
const MACOS_METADATA_NAMES = ['__MACOSX', '.DS_Store'];

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
}

/** Picks one of the apps in an archive, or returns null to abandon the import. */
type ChooseApp = (appSubdirectories: string[]) => Promise<string | null>;

/** Exports and imports projects as zip files. */
export class ProjectArchives {
  constructor(private readonly dependencies: Dependencies) {}

  async shareProject(project: Project): Promise<void> {
    await this.dependencies.platform.fileHandoff.shareFile(await this.createZip(project), ZIP_MIME_TYPE);
  }

  /** Resolves to the file's location, such as `Download/Pipit/demo_app.zip`. */
  async exportToDownloads(project: Project): Promise<string> {
    const { platform } = this.dependencies;
    const zipPath = await this.createZip(project);
    try {
      return await exportFile(platform, {
        path: zipPath,
        fileName: basename(zipPath),
        mimeType: ZIP_MIME_TYPE,
      });
    } finally {
      await platform.fileSystem.remove(zipPath);
    }
  }

  /** Resolves to null when the user dismisses the picker or the choice of app. */
  async importProject(chooseApp: ChooseApp): Promise<Project | null> {
    const { platform, backgroundWork, i18n } = this.dependencies;
    const zipFile = await platform.fileHandoff.pickFile();
    if (!zipFile) return null;
    try {
      await assertFreeSpace(platform.fileSystem, await platform.archiver.getUncompressedSize(zipFile.path));
      return await backgroundWork.runWithHold(i18n.t('projects:importing'), () =>
        withStagingDirectory(this.dependencies, (directory) => this.importZip(zipFile, directory, chooseApp)),
      );
    } finally {
      await platform.fileSystem.remove(zipFile.path);
    }
  }

  private async importZip(zipFile: PickedFile, extractDirectory: string, chooseApp: ChooseApp) {
    const { archiver, fileSystem } = this.dependencies.platform;
    await archiver.extractZip(zipFile.path, extractDirectory);
    for (const name of MACOS_METADATA_NAMES) await fileSystem.remove(join(extractDirectory, name));

    const [firstEntry, ...otherEntries] = await fileSystem.listDirectory(extractDirectory);
    const topDirectoryName =
      firstEntry?.kind === 'directory' && otherEntries.length === 0 ? firstEntry.name : null;
    const rootDirectory = join(extractDirectory, topDirectoryName ?? '');
    const appSubdirectories = await findFlutterApps(fileSystem, rootDirectory);
    if (appSubdirectories.length === 0) {
      throw new ProjectError('noPubspec', `${zipFile.name} contains no pubspec.yaml`, { name: zipFile.name });
    }
    const appSubdirectory = await chooseApp(appSubdirectories);
    if (appSubdirectory === null) return null;

    await repairRepository(this.dependencies, rootDirectory);
    const suggestedName = topDirectoryName ?? zipFile.name.replace(/\.zip$/i, '');
    return this.dependencies.projects.addExternalProject(rootDirectory, suggestedName, appSubdirectory);
  }

  /** The zip stays in the cache directory, because the app that receives a share reads it later. */
  private async createZip(project: Project): Promise<string> {
    const { platform, editor, backgroundWork, i18n } = this.dependencies;
    const { fileSystem, archiver, config } = platform;
    await editor.saveAll(project);
    const zipPath = join(config.cacheDirectory, 'project-exports', `${project.name}.zip`);

    await backgroundWork.runWithHold(i18n.t('projects:exporting', { name: project.name }), () =>
      withStagingDirectory(this.dependencies, async (stagingDirectory) => {
        // The zip library has no exclusions, so it gets a copy that holds only what belongs in the zip.
        const contentDirectory = join(stagingDirectory, 'content');
        const stagedZipPath = join(stagingDirectory, 'project.zip');
        await copySources(fileSystem, project.rootDirectory, join(contentDirectory, project.name));
        await archiver.createZip(contentDirectory, stagedZipPath);
        await fileSystem.remove(zipPath);
        await fileSystem.move(stagedZipPath, zipPath);
      }),
    );
    return zipPath;
  }
}

/** Leaves out symlinks: the zip library would follow them, and they can lead out of the project. */
async function copySources(fileSystem: FileSystem, sourceDirectory: string, targetDirectory: string) {
  const entries = await fileSystem.listDirectory(sourceDirectory);
  for (const entry of entries) {
    const sourcePath = `${sourceDirectory}/${entry.name}`;
    const targetPath = `${targetDirectory}/${entry.name}`;
    if (entry.kind === 'file') await fileSystem.copy(sourcePath, targetPath);
    if (entry.kind === 'directory' && !isGeneratedDirectory(entry, entries)) {
      await copySources(fileSystem, sourcePath, targetPath);
    }
  }
}
