import type { Platform } from '@/platform/Platform';
import { AgentService } from '@/services/agent/AgentService';
import { AnalysisService } from '@/services/analysis/AnalysisService';
import { AnnotationService } from '@/services/annotations/AnnotationService';
import { BuildService } from '@/services/build/BuildService';
import { type CoreServices, createCoreServices } from '@/services/core/CoreServices';
import { CredentialService } from '@/services/credentials/CredentialService';
import { PackageService } from '@/services/dependencies/PackageService';
import { EditorService } from '@/services/editor/EditorService';
import { GitService } from '@/services/git/GitService';
import { HandoffService } from '@/services/handoff/HandoffService';
import { PreviewService } from '@/services/preview/PreviewService';
import { ProjectArchives } from '@/services/projects/ProjectArchives';
import { ProjectCreator } from '@/services/projects/ProjectCreator';
import { ProjectFiles } from '@/services/projects/ProjectFiles';
import { ProjectSearch } from '@/services/projects/ProjectSearch';
import { ProjectService } from '@/services/projects/ProjectService';
import { SetupService } from '@/services/setup/SetupService';
import { SigningService } from '@/services/signing/SigningService';
import { SketchService } from '@/services/sketch/SketchService';
import { TerminalService } from '@/services/terminal/TerminalService';
import { ComponentService } from '@/services/toolchainComponents/ComponentService';

export type Services = ReturnType<typeof connectServices>;

/** The composition root. It runs once, outside React, so that builds outlive the Activity. */
export async function createServices(platform: Platform): Promise<Services> {
  const services = connectServices(await createCoreServices(platform));
  // Each service recovers from an interrupted run here. Projects go first, because the others read them.
  await services.projects.initialize();
  const { signing, setup, components, packages, builds, agent } = services;
  await Promise.all(
    [signing, setup, components, packages, builds, agent].map((service) => service.initialize()),
  );
  return services;
}

function connectServices(core: CoreServices) {
  const projects = new ProjectService(core);
  const search = new ProjectSearch(core.platform.fileSystem);
  const editor = new EditorService(core);
  const analysis = new AnalysisService({ ...core, projects, editor });
  const packages = new PackageService({ ...core, projects, editor });
  const credentials = new CredentialService(core);
  const git = new GitService({ ...core, projects, editor, credentials });
  const signing = new SigningService({ ...core, projects });
  const components = new ComponentService({ ...core, packages });
  const builds = new BuildService({ ...core, projects, editor, analysis, packages, git, signing });
  const preview = new PreviewService({ ...core, projects, editor, packages, components, builds });

  return {
    ...core,
    projects,
    search,
    editor,
    analysis,
    packages,
    credentials,
    git,
    signing,
    components,
    builds,
    preview,
    projectCreator: new ProjectCreator({ ...core, projects, git }),
    projectArchives: new ProjectArchives({ ...core, projects, editor }),
    projectFiles: new ProjectFiles({ ...core, editor }),
    setup: new SetupService({ ...core, signing, builds }),
    handoff: new HandoffService(core),
    terminal: new TerminalService({ ...core, projects, editor, packages, credentials }),
    agent: new AgentService({ ...core, projects, search, editor, analysis, packages, credentials, preview }),
    sketches: new SketchService(core),
    annotations: new AnnotationService({ ...core, preview }),
  };
}
