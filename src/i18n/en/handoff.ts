import type { HandoffErrorCode } from '@/services/handoff/HandoffError';

export const handoff = {
  systemFiles: 'Files',
  exporting: 'Saving {{fileName}}',
  exported: 'Saved to {{location}}',
  choice: {
    title: 'Open with',
    systemFilesHint: 'Saves a copy to {{directory}} and opens it there',
    viewerHint: 'Opens the APK directly',
    remember: 'Always use the one I choose',
  },
  steps: {
    title: 'Finish in your file manager',
    subtitle: 'Pipit never installs apps itself.',
    systemFiles: { title: '1. Tap the APK', detail: '{{directory}}/{{fileName}}' },
    viewer: { title: '1. Choose Install', detail: '{{appName}} opens {{fileName}}' },
    allow: {
      title: '2. Allow the source, if Android asks',
      detail: 'Tap Settings and let {{appName}} install apps. This is needed only once.',
    },
    install: {
      title: '3. Tap Install',
      detail: 'If Play Protect does not know your app yet, tap More details, then Install anyway.',
    },
    open: 'Open {{appName}}',
  },
  noFileManager: {
    message: 'Install a file manager and try again, or send the APK somewhere else.',
    export: 'Export to Downloads',
    share: 'Share',
  },
  artifactMissing: {
    message: 'Its file is no longer on this device. Build again to make a new one.',
    buildAgain: 'Build again',
  },
  errors: {
    noFileManager: 'No file manager found',
    artifactMissing: 'This build’s file is missing',
  } satisfies Record<HandoffErrorCode, string>,
} as const;
