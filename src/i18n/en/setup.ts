import type { SetupErrorCode } from '@/services/setup/SetupError';

export const setup = {
  notificationTitle: 'Setting up Pipit',
  welcome: {
    title: 'Build Flutter apps\nright here.',
    message: 'No computer, no cloud. Pipit unpacks its tools once, then builds offline.',
  },
  update: {
    title: 'New tools are here.',
    message: 'This version of Pipit brings newer tools. Your projects, keys and packages stay as they are.',
  },
  checks: {
    processor: 'Processor',
    arm64: '64-bit Arm',
    notArm64: '{{abi}} · 64-bit Arm is required',
    memory: 'Memory',
    memoryAmple: '{{memoryGb}} GB',
    memoryModest: '{{memoryGb}} GB · 8 GB is recommended',
    memoryLow: '{{memoryGb}} GB · builds may fail below 4 GB\n8 GB is recommended',
    storage: 'Storage',
    free: '{{freeSize}} free',
    freeAndNeeded: '{{freeSize}} free · tools need {{toolSize}}',
    result: { success: 'Passed', warning: 'Warning', danger: 'Failed' },
  },
  start: 'Unpack the tools',
  checkAgain: 'Check again',
  failed: 'Setup did not finish',
  interrupted: {
    title: 'Setup was interrupted',
    message: 'Pipit was closed before its tools were ready. Nothing was lost.',
    action: 'Finish setup',
  },
  sections: {
    system: 'Unpacking Git and the shell',
    flutter: 'Unpacking the Flutter SDK',
    jdk: 'Unpacking the JDK',
    androidSdk: 'Unpacking the Android tools',
    gradle: 'Unpacking Gradle',
  },
  progress: {
    unpacking: 'Getting ready',
    checkingTools: 'Checking that each tool starts',
    percent: '{{percent}}%',
    detail: '{{unpackedSize}} of {{totalSize}} · step {{stepNumber}} of {{stepCount}}',
    background: 'You can switch to another app meanwhile.',
  },
  complete: {
    title: 'Ready to build.',
    message: 'Every tool is in place. Creating, editing and building apps now work offline.',
    previewNeedsDownload: 'Preview needs one download',
    previewReady: 'Preview is ready too',
    installLater: 'You can also install it later, in Settings.',
    continuesInBackground: 'The download keeps going.',
    action: 'Go to Projects',
  },
  lowMemory: 'Only {{memoryGb}} GB of memory. Builds may fail below 4 GB, so close other apps first.',
  blockers: {
    unsupportedProcessor: 'This device is not supported',
    secondaryUser: 'Pipit needs the main profile',
    payloadMissing: 'The tools are missing',
  },
  errors: {
    unsupportedProcessor: 'The Flutter tools run only on a 64-bit Arm processor with 64-bit Android.',
    secondaryUser:
      'Its tools cannot run in a work profile or for a second user. Install Pipit as the device owner.',
    payloadMissing: 'This copy of Pipit was built without them. Install a full release of Pipit over it.',
    payloadCorrupt:
      'The tools inside this copy of Pipit are damaged. If Retry fails too, download Pipit again and install it over this copy.',
    toolFailed: '{{tool}} did not start. Retry, or restart the device first. Details: {{detail}}',
  } satisfies Record<SetupErrorCode, string>,
} as const;
