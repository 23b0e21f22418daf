import { basename, dirname, join } from 'pathe';

import type { DirectoryEntry } from '@/platform/fileSystem';

import type { CoreServices } from '../core/CoreServices';
import { isInsideDirectory, pathExists } from '../core/files';
import { withStagingDirectory } from '../core/staging';
import type { EditorService } from '../editor/EditorService';
import { isValidFileName } from './fileNames';
import type { Project } from './Project';
import { ProjectError } from './ProjectError';

const HIDDEN_NAMES = new Set(['.git', '.dart_tool', '.gradle']);

interface Dependencies extends CoreServices {
  editor: EditorService;
}

/** What the file tree does. No operation replaces an existing file. */
export class ProjectFiles {
  constructor(private readonly dependencies: Dependencies) {}

  /** Directories first, dotfiles last within each kind, without the tools' private directories. */
  async listDirectory(directory: string): Promise<DirectoryEntry[]> {
    const entries = await this.dependencies.platform.fileSystem.listDirectory(directory);
    return entries
      .filter(({ name }) => !HIDDEN_NAMES.has(name))
      .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
      .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
      .map(({ entry }) => entry);
  }

  async createFile(project: Project, directory: string, name: string): Promise<string> {
    return this.createAt(project, directory, name, (path) =>
      this.dependencies.platform.fileSystem.writeText(path, ''),
    );
  }

  async createDirectory(project: Project, directory: string, name: string): Promise<string> {
    return this.createAt(project, directory, name, this.dependencies.platform.fileSystem.createDirectory);
  }

  /** Resolves to the new path, or to null when the user dismisses the picker. */
  async addFileFromDevice(project: Project, directory: string): Promise<string | null> {
    const { fileHandoff, fileSystem } = this.dependencies.platform;
    const pickedFile = await fileHandoff.pickFile();
    if (!pickedFile) return null;
    try {
      return await this.createAt(project, directory, pickedFile.name, (path) =>
        withStagingDirectory(this.dependencies, async (stagingDirectory) => {
          const stagedPath = join(stagingDirectory, 'file');
          await fileSystem.copy(pickedFile.path, stagedPath);
          await fileSystem.move(stagedPath, path);
        }),
      );
    } finally {
      await fileSystem.remove(pickedFile.path);
    }
  }

  async renamePath(project: Project, path: string, name: string): Promise<string> {
    return this.relocatePath(project, path, dirname(path), name);
  }

  async movePath(project: Project, path: string, targetDirectory: string): Promise<string> {
    if (isInsideDirectory(path, targetDirectory)) {
      throw new ProjectError('moveIntoItself', `targetDirectory ${targetDirectory} is inside ${path}`);
    }
    return this.relocatePath(project, path, targetDirectory, basename(path));
  }

  async deletePath(project: Project, path: string): Promise<void> {
    const { platform, editor, events } = this.dependencies;
    await platform.fileSystem.remove(path);
    await editor.handlePathDeleted(project, path);
    events.emit('filesChanged', { projectId: project.id });
  }

  private async relocatePath(project: Project, sourcePath: string, directory: string, name: string) {
    if (`${directory}/${name}` === sourcePath) return sourcePath;
    return this.createAt(project, directory, name, async (targetPath) => {
      await this.dependencies.platform.fileSystem.move(sourcePath, targetPath);
      await this.dependencies.editor.handlePathMoved(project, sourcePath, targetPath);
    });
  }

  private async createAt(
    project: Project,
    directory: string,
    name: string,
    create: (path: string) => Promise<void>,
  ) {
    if (!isValidFileName(name)) throw new ProjectError('invalidFileName', `Invalid file name: ${name}`);
    const path = join(directory, name);
    if (await pathExists(this.dependencies.platform.fileSystem, path)) {
      throw new ProjectError('fileExists', `${path} exists`, { name });
    }
    await create(path);
    this.dependencies.events.emit('filesChanged', { projectId: project.id });
    return path;
  }
}

// A key avoids `localeCompare`, which is slow on Hermes for thousands of names.
function getSortKey({ kind, name }: DirectoryEntry): string {
  return `${kind === 'directory' ? 0 : 1}${name.startsWith('.') ? 1 : 0}${name.toLowerCase()}`;
}
