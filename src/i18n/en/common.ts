import type { CommonErrorCode } from '@/services/core/AppError';

export const common = {
  copied: 'Copied',
  loadFailed: 'This could not be loaded',
  tabs: { projects: 'Projects', builds: 'Builds', keys: 'Keys', settings: 'Settings' },
  channels: { builds: 'Finished builds', agent: 'Agent connection' },
  crash: {
    title: 'Something went wrong',
    message: 'Your projects and keys are still on this device. Try again, or close Pipit and reopen it.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'It may have been deleted or moved.',
    action: 'Go to Projects',
  },
  trust: {
    title: 'Do you trust {{name}}?',
    message:
      'Its code and build scripts will run with the same access as Pipit, including your other projects and keys. Continue only if you know where it came from.',
    confirm: 'Trust and continue',
  },
  discard: { title: 'Discard what you typed?', confirm: 'Discard', cancel: 'Keep editing' },
  appChoice: {
    title: 'Which app do you want to open?',
    subtitle: 'Preview and Build will use it.',
    root: 'Top folder',
  },
  time: {
    datePattern: 'MMM d, yyyy',
    dayPattern: 'MMM d',
    today: 'Today',
    yesterday: 'Yesterday',
    justNow: 'Just now',
    minutesAgo: '{{minutes}} min ago',
    hoursAgo: '{{hours}} h ago',
    seconds: '{{seconds}} s',
    minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  },
  errors: {
    offline: 'Offline — needs internet to fetch {{resource}}',
    insufficientStorage: 'Not enough storage. Free up {{shortfallBytes}} and try again.',
    cancelled: 'Cancelled.',
    timeout: '{{tool}} took too long and was stopped. Try again.',
    toolUnavailable: '{{tool}} is not available on this device.',
    outputTooLarge: '{{tool}} produced more output than Pipit can show.',
    unknown: 'That did not work. Details: {{detail}}',
  } satisfies Record<CommonErrorCode | 'unknown', string>,
  platformErrors: {
    notFound: 'That file no longer exists.',
    alreadyExists: 'A file with that name already exists.',
    permissionDenied: 'Pipit is not allowed to use that file.',
    diskFull: 'The storage is full. Free up some space and try again.',
    invalidEncoding: 'That file is not UTF-8 text. Save it as UTF-8 and try again.',
    spawnFailed: 'A tool could not start. Close Pipit and reopen it.',
    archiveCorrupt: 'That zip is damaged, or is not a zip file.',
    archiveEncrypted: 'That zip has a password. Make a copy without one and try again.',
    archiveUnsafePath: 'That zip tries to write files outside the project, so Pipit did not open it.',
    downloadFailed: 'The download stopped. Check your connection and try again.',
    activityNotFound: 'No app on this device can open that.',
  },
} as const;
