type ProjectPage = 'build' | 'builds' | 'git' | 'dependencies' | 'manifest' | 'sketch' | 'annotate' | 'agent';

/** The routes that one feature opens in another. */
export const routes = {
  setup: '/setup',
  projects: '/',
  builds: '/builds',
  keys: '/keys',
  settings: '/settings',
  newProject: '/projects/new',
  cloneProject: '/projects/clone',
  workspace: (projectId: string) => `/projects/${projectId}`,
  projectPage: (projectId: string, page: ProjectPage) => `/projects/${projectId}/${page}`,
  build: (buildId: string) => `/builds/${buildId}`,
  /** The created key is linked to the project. */
  newSigningKeyForProject: (projectId: string) => `/keys/new?projectId=${projectId}`,
  signingKey: (keyId: string) => `/keys/${keyId}`,
  /** The Extra components list, as a screen that goes back to its caller. */
  components: '/settings/components',
};
