import { eq } from 'drizzle-orm';

import type { Project } from '../projects/Project';
import { listEntryFiles, listFlavors } from './androidProject';
import type { BuildDependencies } from './BuildDependencies';
import { type BuildOptions, DEFAULT_ENTRY_FILE } from './BuildOptions';
import { readProjectPubspec } from './projectPubspec';
import { buildOptionsTable } from './schema';

const DEFAULT_OPTIONS: BuildOptions = {
  mode: 'debug',
  format: 'apk',
  signingKeyId: null,
  flavor: null,
  entryFile: DEFAULT_ENTRY_FILE,
  dartDefines: [],
  heapMb: null,
};

/** What the Build form remembers for each project. */
export class BuildOptionsRepository {
  constructor(private readonly dependencies: BuildDependencies) {}

  /** The saved options, with the project's defaults for whatever is unset or no longer exists. */
  async getOptions(project: Project): Promise<BuildOptions> {
    const { platform, projects, signing } = this.dependencies;
    const [row, { signingKeyId: linkedKeyId }, keys, entryFiles] = await Promise.all([
      this.findRow(project),
      projects.getProject(project.id),
      signing.listKeys(),
      listEntryFiles(platform.fileSystem, project),
    ]);
    const saved = { ...DEFAULT_OPTIONS, ...row?.options };
    const isKeyPresent = saved.signingKeyId === null || keys.some(({ id }) => id === saved.signingKeyId);
    return {
      ...saved,
      signingKeyId: row?.linkedKeyId === linkedKeyId && isKeyPresent ? saved.signingKeyId : linkedKeyId,
      flavor: saved.flavor ?? (await this.getDefaultFlavor(project)),
      entryFile: entryFiles.includes(saved.entryFile)
        ? saved.entryFile
        : (entryFiles[0] ?? DEFAULT_ENTRY_FILE),
    };
  }

  async saveOptions(project: Project, options: BuildOptions): Promise<void> {
    const { database, projects } = this.dependencies;
    const [{ signingKeyId: linkedKeyId }, defaultFlavor] = await Promise.all([
      projects.getProject(project.id),
      this.getDefaultFlavor(project),
    ]);
    // The default flavor is saved as null, so that the form follows a later change to the project.
    const flavor = options.flavor === defaultFlavor ? null : options.flavor;
    const values = { options: { ...options, flavor }, linkedKeyId };
    await database
      .insert(buildOptionsTable)
      .values({ projectId: project.id, ...values })
      .onConflictDoUpdate({ target: buildOptionsTable.projectId, set: values });
  }

  private async findRow({ id }: Project) {
    const { database } = this.dependencies;
    return (await database.select().from(buildOptionsTable).where(eq(buildOptionsTable.projectId, id))).at(0);
  }

  /** pubspec's `default-flavor`, or the only flavor. */
  private async getDefaultFlavor(project: Project): Promise<string | null> {
    const [{ pubspec }, flavors] = await Promise.all([
      readProjectPubspec(this.dependencies, project),
      listFlavors(this.dependencies.platform.fileSystem, project),
    ]);
    return pubspec?.defaultFlavor ?? (flavors.length === 1 ? flavors[0] : null) ?? null;
  }
}
