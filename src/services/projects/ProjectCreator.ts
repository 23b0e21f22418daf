import { join } from 'pathe';

import type { CoreServices } from '../core/CoreServices';
import { withStagingDirectory } from '../core/staging';
import type { GitService } from '../git/GitService';
import type { Project, ProjectTemplate } from './Project';
import { ProjectError } from './ProjectError';
import { organizationSchema, packageNameSchema } from './projectNames';
import type { ProjectService } from './ProjectService';

const CREATE_TIMEOUT_MS = 300_000;
const TEMPLATE_FILES = ['lib/main.dart', 'test/widget_test.dart'];

export interface ProjectRequest {
  name: string;
  orgId: string;
  template: ProjectTemplate;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
  git: GitService;
}

/** Makes a project from a template. It is assembled in staging, so a failure leaves nothing behind. */
export class ProjectCreator {
  constructor(private readonly dependencies: Dependencies) {}

  async createProject(request: ProjectRequest): Promise<Project> {
    const { projects, git } = this.dependencies;
    const { name, orgId } = request;
    if (!packageNameSchema.safeParse(name).success || !organizationSchema.safeParse(orgId).success) {
      throw new ProjectError('invalidName', `Invalid name "${name}" or orgId "${orgId}"`, { name });
    }
    await projects.assertNameAvailable(name);

    return withStagingDirectory(this.dependencies, async (stagingDirectory) => {
      const projectDirectory = join(stagingDirectory, name);
      await this.runFlutterCreate(request, stagingDirectory);
      await this.overlayTemplate(request, projectDirectory);
      await git.initializeRepository(projectDirectory);
      return projects.addProject(projectDirectory, { ...request, appSubdirectory: '', isTrusted: true });
    });
  }

  private async runFlutterCreate({ name, orgId, template }: ProjectRequest, parentDirectory: string) {
    const { exitCode, stdout, stderr } = await this.dependencies.processes.runCommand({
      tool: 'flutter',
      args: [
        'create',
        '--offline',
        ...['--org', orgId],
        ...['--project-name', name],
        ...['--platforms', 'android,web'],
        ...(template === 'empty' ? ['--empty'] : []),
        name,
      ],
      workingDirectory: parentDirectory,
      timeoutMs: CREATE_TIMEOUT_MS,
    });
    if (exitCode !== 0) {
      const detail = stderr.trim() || stdout.trim();
      throw new ProjectError('creationFailed', `flutter create exited with code ${exitCode}: ${detail}`, {
        detail,
      });
    }
  }

  private async overlayTemplate({ name, template }: ProjectRequest, projectDirectory: string) {
    const { bundledAssets, fileSystem } = this.dependencies.platform;
    for (const relativePath of TEMPLATE_FILES) {
      const text = await bundledAssets.readText(`templates/${template}/${relativePath}`);
      await fileSystem.writeText(
        join(projectDirectory, relativePath),
        text.replaceAll('{{projectName}}', name),
      );
    }
  }
}
