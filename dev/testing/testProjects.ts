import { join } from 'node:path';

import type { Services } from '@/createServices';
import { withStagingDirectory } from '@/services/core/staging';
import type { Project, ProjectTemplate } from '@/services/projects/Project';

/** A project made as the New project screen makes it. */
export function createTestProject(
  { projectCreator }: Services,
  name = 'demo_app',
  template: ProjectTemplate = 'app',
): Promise<Project> {
  return projectCreator.createProject({ name, template, orgId: 'com.example' });
}

/** A trusted project that holds only `files`, keyed by relative path. It starts no tool, so it is quick. */
export function createProjectWithFiles(
  services: Services,
  files: Record<string, string>,
  name = 'demo_app',
): Promise<Project> {
  return withStagingDirectory(services, async (rootDirectory) => {
    await writeProjectFiles(services, { rootDirectory }, files);
    const values = { name, orgId: null, template: null, appSubdirectory: '', isTrusted: true };
    return services.projects.addProject(rootDirectory, values);
  });
}

export async function writeProjectFiles(
  { platform }: Services,
  { rootDirectory }: Pick<Project, 'rootDirectory'>,
  files: Record<string, string>,
): Promise<void> {
  for (const [relativePath, text] of Object.entries(files)) {
    await platform.fileSystem.writeText(join(rootDirectory, relativePath), text);
  }
}
