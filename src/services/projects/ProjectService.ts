import { Mutex } from 'async-mutex';
import { desc, eq } from 'drizzle-orm';
import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { pathExists } from '../core/files';
import { withStagingDirectory } from '../core/staging';
import { findFlutterApps } from './findFlutterApps';
import type { Project, ProjectRow } from './Project';
import { ProjectError } from './ProjectError';
import { directoryNameSchema, findAvailableName } from './projectNames';
import { projectsTable } from './schema';

type NewProject = Pick<ProjectRow, 'name' | 'orgId' | 'template' | 'appSubdirectory' | 'isTrusted'>;

/** The project records and their directories. */
export class ProjectService {
  /** Serializes changes to the set of names, so that a name check stays true until its directory exists. */
  private readonly namesMutex = new Mutex();

  constructor(private readonly core: CoreServices) {}

  /** Completes an addition, rename or deletion that an app kill cut between its file step and its record step. */
  async initialize(): Promise<void> {
    const { platform, directories } = this.core;
    await platform.fileSystem.createDirectory(directories.projects);
    const [projects, entries] = await Promise.all([
      this.listProjects(),
      platform.fileSystem.listDirectory(directories.projects),
    ]);
    const unlistedNames = entries
      .filter((entry) => entry.kind === 'directory' && !projects.some(({ name }) => name === entry.name))
      .map(({ name }) => name);

    for (const project of projects.filter(({ name }) => !entries.some((entry) => entry.name === name))) {
      const newName = unlistedNames.pop();
      await (newName === undefined
        ? this.deleteRecords(project)
        : this.updateRow(project.id, { name: newName }));
    }
    for (const name of unlistedNames) {
      const [appSubdirectory = ''] = await findFlutterApps(
        platform.fileSystem,
        join(directories.projects, name),
      );
      await this.insertRow({ name, appSubdirectory, orgId: null, template: null, isTrusted: false });
    }
  }

  /** Most recently opened first. */
  async listProjects(): Promise<Project[]> {
    const rows = await this.core.database
      .select()
      .from(projectsTable)
      .orderBy(desc(projectsTable.lastOpenedAt));
    return rows.map((row) => this.toProject(row));
  }

  async getProject(projectId: string): Promise<Project> {
    const [row] = await this.core.database
      .select()
      .from(projectsTable)
      .where(eq(projectsTable.id, projectId));
    if (!row) throw new ProjectError('notFound', `No project has id ${projectId}`);
    return this.toProject(row);
  }

  /** Moves a finished directory out of staging and records it. */
  async addProject(sourceDirectory: string, values: NewProject): Promise<Project> {
    return this.namesMutex.runExclusive(async () => {
      await this.assertNameAvailable(values.name);
      const { fileSystem } = this.core.platform;
      const rootDirectory = join(this.core.directories.projects, values.name);
      await fileSystem.move(sourceDirectory, rootDirectory);
      try {
        return await this.insertRow(values);
      } catch (error) {
        await fileSystem.move(rootDirectory, sourceDirectory);
        throw error;
      }
    });
  }

  /** Adds a clone or an import as an untrusted project, under a free name like `suggestedName`. */
  async addExternalProject(
    sourceDirectory: string,
    suggestedName: string,
    appSubdirectory: string,
  ): Promise<Project> {
    const takenNames = (await this.listProjects()).map(({ name }) => name);
    const project = await this.addProject(sourceDirectory, {
      name: findAvailableName(suggestedName, takenNames),
      appSubdirectory,
      orgId: null,
      template: null,
      isTrusted: false,
    });
    this.core.events.emit('projectAdded', { projectId: project.id });
    return project;
  }

  async assertNameAvailable(name: string): Promise<void> {
    if (!directoryNameSchema.safeParse(name).success) {
      throw new ProjectError('invalidName', `name is not a valid directory name: ${name}`, { name });
    }
    if (await pathExists(this.core.platform.fileSystem, join(this.core.directories.projects, name))) {
      throw new ProjectError('nameTaken', `A project named ${name} exists`, { name });
    }
  }

  /** Call before running a project's code or build scripts. */
  async assertTrusted(projectId: string): Promise<void> {
    const { isTrusted, name } = await this.getProject(projectId);
    if (!isTrusted) throw new ProjectError('notTrusted', `Project ${name} is not trusted`, { name });
  }

  async trustProject(projectId: string): Promise<void> {
    await this.updateRow(projectId, { isTrusted: true });
  }

  async markOpened(projectId: string): Promise<void> {
    await this.updateRow(projectId, { lastOpenedAt: new Date() });
  }

  async linkSigningKey(projectId: string, signingKeyId: string | null): Promise<void> {
    await this.updateRow(projectId, { signingKeyId });
  }

  /** Renames the list entry and the directory. The package name in pubspec.yaml stays. */
  async renameProject(projectId: string, name: string): Promise<void> {
    await this.namesMutex.runExclusive(async () => {
      const project = await this.getProject(projectId);
      if (project.name === name) return;
      await this.assertNameAvailable(name);
      await this.core.events.emitAndWait('projectClosing', { projectId });

      const { fileSystem } = this.core.platform;
      const rootDirectory = join(this.core.directories.projects, name);
      await fileSystem.move(project.rootDirectory, rootDirectory);
      try {
        await this.updateRow(projectId, { name });
      } catch (error) {
        await fileSystem.move(rootDirectory, project.rootDirectory);
        throw error;
      }
    });
    this.core.events.emit('dataChanged', { scope: 'builds' });
  }

  /** Removes the directory, the builds and the backups. Signing keys stay. */
  async deleteProject(projectId: string): Promise<void> {
    await this.namesMutex.runExclusive(async () => {
      const project = await this.getProject(projectId);
      await this.core.events.emitAndWait('projectClosing', { projectId });
      // The move is atomic, so an interrupted deletion leaves no half of a project in the list.
      await withStagingDirectory(this.core, async (stagingDirectory) => {
        await this.core.platform.fileSystem.move(project.rootDirectory, join(stagingDirectory, project.name));
        await this.deleteRecords(project);
      });
    });
    for (const scope of ['projects', 'builds', 'signingKeys', 'packages', 'storage'] as const) {
      this.core.events.emit('dataChanged', { scope });
    }
  }

  private async deleteRecords(project: Project): Promise<void> {
    await this.core.platform.fileSystem.remove(project.dataDirectory);
    // The other tables reference this row with ON DELETE CASCADE.
    await this.core.database.delete(projectsTable).where(eq(projectsTable.id, project.id));
  }

  private async insertRow(values: NewProject): Promise<Project> {
    const createdAt = new Date();
    const id = this.core.platform.random.createUuid();
    const row = { ...values, id, signingKeyId: null, createdAt, lastOpenedAt: createdAt };
    await this.core.database.insert(projectsTable).values(row);
    this.core.events.emit('dataChanged', { scope: 'projects' });
    return this.toProject(row);
  }

  private async updateRow(projectId: string, changes: Partial<ProjectRow>): Promise<void> {
    await this.core.database.update(projectsTable).set(changes).where(eq(projectsTable.id, projectId));
    this.core.events.emit('dataChanged', { scope: 'projects' });
  }

  private toProject(row: ProjectRow): Project {
    const { directories } = this.core;
    const rootDirectory = join(directories.projects, row.name);
    return {
      ...row,
      rootDirectory,
      appDirectory: join(rootDirectory, row.appSubdirectory),
      dataDirectory: join(directories.projectData, row.id),
    };
  }
}
