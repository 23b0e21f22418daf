import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { CoreServices } from '../core/CoreServices';
import { readTextIfExists } from '../core/files';
import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import { getManifestPath } from '../pubspec/getManifestPath';
import { DependencyError } from './DependencyError';
import { listVersionChanges, parseLockFile } from './lockFile';
import { readLockText, writeLockText } from './pubFiles';
import { dependencyBackupsTable as table } from './schema';

export type DependencyBackup = typeof table.$inferSelect;

interface Transaction {
  editManifest: (text: string) => string;
  /** Runs after the edit, and changes the lock file. */
  resolve: () => Promise<void>;
  /** Whether the user can roll back to the backup afterwards. */
  keepsBackup: boolean;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
}

/** Copies of a project's manifest and lock file, taken before they change. */
export class DependencyBackups {
  constructor(private readonly dependencies: Dependencies) {}

  /** Undoes the changes that an app kill interrupted. */
  async initialize(): Promise<void> {
    const { database, projects } = this.dependencies;
    for (const backup of await database.select().from(table).where(isNull(table.versionChanges))) {
      // On a full disk the row stays, and the next start tries again.
      await this.undoChange(await projects.getProject(backup.projectId), backup).catch((error: unknown) =>
        console.error(`The files of backup ${backup.id} could not be restored`, error),
      );
    }
  }

  /** Changes both files or neither, also when the app is killed. The caller holds the package lock. */
  async runTransaction(project: Project, { editManifest, resolve, keepsBackup }: Transaction): Promise<void> {
    const { editor, events } = this.dependencies;
    await editor.saveAll(project);
    const backup = await this.createBackup(project, editManifest);
    try {
      if (backup.changedManifest !== backup.manifestCopy) {
        await editor.editFile(project, getManifestPath(project), editManifest);
      }
      await resolve();
      await (keepsBackup ? this.completeBackup(project, backup) : this.deleteBackup(backup.id));
    } catch (error) {
      await this.undoChange(project, backup);
      throw error;
    } finally {
      events.emit('filesChanged', { projectId: project.id });
    }
  }

  /** Newest first. Without `projectId`, those of every project. */
  listBackups(projectId?: string): Promise<DependencyBackup[]> {
    const projectFilter = projectId === undefined ? undefined : eq(table.projectId, projectId);
    return this.dependencies.database
      .select()
      .from(table)
      .where(and(isNotNull(table.versionChanges), projectFilter))
      .orderBy(desc(table.createdAt));
  }

  async getBackup(backupId: string): Promise<DependencyBackup> {
    const [backup] = await this.dependencies.database.select().from(table).where(eq(table.id, backupId));
    if (!backup) throw new DependencyError('backupNotFound', `No backup has id ${backupId}`);
    return backup;
  }

  async deleteBackup(backupId: string): Promise<void> {
    await this.dependencies.database.delete(table).where(eq(table.id, backupId));
    this.dependencies.events.emit('dataChanged', { scope: 'packages' });
  }

  private async createBackup(project: Project, editManifest: Transaction['editManifest']) {
    const { platform, database } = this.dependencies;
    const manifestCopy = await platform.fileSystem.readText(getManifestPath(project));
    const backup: DependencyBackup = {
      id: platform.random.createUuid(),
      projectId: project.id,
      manifestCopy,
      lockCopy: await readLockText(platform.fileSystem, project),
      changedManifest: editManifest(manifestCopy),
      versionChanges: null,
      createdAt: new Date(),
    };
    await database.insert(table).values(backup);
    return backup;
  }

  private async completeBackup(project: Project, { id, lockCopy }: DependencyBackup): Promise<void> {
    const { platform, database, events } = this.dependencies;
    const lockFile = parseLockFile(await readLockText(platform.fileSystem, project));
    const versionChanges = listVersionChanges(parseLockFile(lockCopy), lockFile);
    await database.update(table).set({ versionChanges }).where(eq(table.id, id));
    events.emit('dataChanged', { scope: 'packages' });
  }

  /** Leaves both files alone when the user or Git changed the manifest in the meantime. */
  private async undoChange(project: Project, backup: DependencyBackup): Promise<void> {
    const { fileSystem } = this.dependencies.platform;
    const manifestPath = getManifestPath(project);
    const manifest = await readTextIfExists(fileSystem, manifestPath);
    if (manifest === backup.changedManifest || manifest === backup.manifestCopy) {
      if (manifest !== backup.manifestCopy) await fileSystem.writeText(manifestPath, backup.manifestCopy);
      await writeLockText(fileSystem, project, backup.lockCopy);
    }
    await this.deleteBackup(backup.id);
  }
}
