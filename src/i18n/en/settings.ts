import type { ComponentErrorCode } from '@/services/toolchainComponents/ComponentError';

export const settings = {
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  locale: { title: 'Language', system: 'System', en: 'English', ja: '日本語' },
  fontSize: 'Editor font size',
  wordWrap: 'Wrap long lines',
  fileManager: { title: 'File manager', subtitle: 'Choice remembered', reset: 'Ask again' },
  components: {
    title: 'Extra components',
    introduction: 'Each is downloaded once from its official source, checked, and then works offline.',
    debugEngine: { name: 'Debug engine', purpose: 'Needed for Preview' },
    webPreview: { name: 'Web preview', purpose: 'Runs your app as a page' },
    commonPlugins: { name: 'Common plugins', purpose: 'http, sqflite and more' },
    codeGeneration: { name: 'Code generation', purpose: 'build_runner and more' },
    installed: 'Installed',
    downloading: 'Downloading {{name}}',
    unpacking: 'Checking and unpacking',
    paused: 'Paused at {{percent}}%',
    unavailable: 'Not available in this build of Pipit',
    offline: 'You are offline. Installing needs internet.',
    installDone: '{{name}} installed',
    failures: { stopped: 'Download stopped', damaged: 'Download was damaged', diskFull: 'Storage is full' },
    actions: { install: 'Install', resume: 'Resume', retry: 'Retry' },
    actionLabels: {
      install: 'Install {{name}}',
      resume: 'Resume {{name}}',
      retry: 'Retry {{name}}',
      cancel: 'Cancel downloading {{name}}',
    },
    removal: {
      title: 'Remove {{name}}?',
      archive: 'You will need internet to install it again.',
      packages:
        'Packages that your projects use stay on this device. You will need internet to install the rest again.',
      confirm: 'Remove',
      discard: 'Discard the download',
      done: '{{name}} removed',
    },
  },
  storage: {
    title: 'Storage',
    summary: '{{usedSize}} used · {{freeSize}} free',
    categories: {
      tools: 'Tools',
      projects: 'Projects',
      buildCaches: 'Build caches',
      builds: 'Build history',
      packages: 'Downloaded packages',
    },
    clear: {
      action: 'Clear build caches',
      title: 'Clear build caches?',
      message:
        'This frees {{size}} by removing each project’s build folder. Your code and build history stay, and the next build takes longer.',
      confirm: 'Clear',
      done: 'Freed {{size}}',
    },
  },
  about: {
    title: 'About',
    appName: 'Pipit',
    version: 'Version {{version}}',
    privacyTitle: 'No data is collected',
    privacyMessage:
      'Pipit has no accounts, analytics or ads. It goes online only for packages, components and the servers that you connect to.',
    tools: 'Bundled tools',
    copyVersions: 'Copy versions',
  },
  licenses: { title: 'Licences' },
  errors: {
    componentUnlocked: '{{name}} is not available in this build of Pipit.',
    checksumMismatch: 'The download did not match its checksum, so it was not installed. Try again.',
    packagesFailed: 'The packages could not be fetched. Details: {{detail}}',
    cachesInUse: 'A build or a preview is using the caches. Try again when it has ended.',
  } satisfies Record<ComponentErrorCode | 'cachesInUse', string>,
} as const;
