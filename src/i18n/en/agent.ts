import type { AgentErrorCode } from '@/services/agent/AgentError';

export const agent = {
  title: 'Agent connection',
  status: {
    label: 'Connection state',
    off: 'Off',
    offDetail: 'Let an AI agent in a terminal app on this device work on the project.',
    listening: 'Listening',
    listeningDetail: 'Waiting for an agent on port {{port}}',
    connected: 'Connected',
    connectedDetail: '{{client}} is connected',
  },
  connection: {
    label: 'Allow connection',
    hint: 'Until you disconnect or close Pipit',
    replacesOther: 'Disconnects {{name}}',
    failed: 'Could not turn it on',
    openSettings: 'Open notification settings',
  },
  changes: {
    label: 'Allow changes',
    offHint: 'The agent can only read and preview',
    onHint: 'The agent can edit, commit, push and run code',
    confirmTitle: 'Let the agent make changes?',
    confirmMessage:
      'It can edit files, commit, push and run project code. That code has Pipit’s own access, including your other projects and keys. This turns off when you disconnect.',
  },
  untrusted: {
    message: 'You have not trusted this project yet, so the agent cannot preview it or run commands in it.',
    action: 'Trust this project',
  },
  tabs: { label: 'Section', setup: 'Setup', activity: 'Activity' },
  port: {
    label: 'Port',
    localHint: 'On 127.0.0.1, this device only',
    lockedHint: 'Turn off to change',
    change: 'Change port',
    hint: 'Update your agent’s configuration afterwards.',
    save: 'Save',
  },
  token: {
    label: 'Token',
    copy: 'Copy token',
    copied: 'Token copied',
    regenerate: 'Regenerate token',
    regenerateTitle: 'Regenerate the token?',
    regenerateMessage: 'Connected agents are dropped, and each needs the new token to connect again.',
    regenerateConfirm: 'Regenerate',
    regenerated: 'New token created',
  },
  configuration: {
    title: 'Client configuration',
    copy: 'Copy configuration',
    copied: 'Copied, with the token',
    formats: { json: 'JSON', toml: 'Codex', command: 'Claude Code' },
    hints: {
      json: 'Add it to your agent’s MCP settings. The copy includes the token.',
      toml: 'Add it to ~/.codex/config.toml. The copy includes the token.',
      command: 'Run it in your terminal app. The copy includes the token.',
    },
  },
  access: {
    title: 'Project code has Pipit’s access',
    message:
      'The agent’s tools stay inside this project. Code that it runs, in the preview, a test or a script, can reach everything Pipit can: your other projects and your keys.',
  },
  activity: {
    emptyTitle: 'No activity yet',
    emptyMessage: 'Each thing the agent does appears here as it happens.',
    clear: 'Clear activity',
    arguments: 'Arguments',
    result: 'Result',
    statuses: {
      running: 'Running',
      succeeded: 'Done',
      failed: 'Failed',
      refused: 'Refused',
      cancelled: 'Cancelled',
    },
  },
  notification: {
    title: 'Agent connection to {{project}} is on',
    hold: 'Serving {{project}} to an agent',
    disconnect: 'Disconnect',
  },
  errors: {
    notificationsDenied:
      'Pipit needs to show a notification while an agent can connect. Allow notifications, then try again.',
    portInUse: 'Another app is using port {{port}}.',
    invalidPort: 'Enter a number from {{min}} to {{max}}.',
  } satisfies Record<AgentErrorCode, string>,
} as const;
