import type { ProjectErrorCode } from '@/services/projects/ProjectError';
import type { NameIssue } from '@/services/projects/projectNames';

export const projects = {
  title: 'Projects',
  new: 'New',
  clone: 'Clone',
  importZip: 'Import zip',
  search: 'Search projects',
  noMatches: 'No project matches “{{query}}”',
  empty: {
    title: 'Create your first project',
    message: 'Start from a template, or bring in code you already have.',
  },
  menu: { open: 'Actions for {{name}}', rename: 'Rename', exportZip: 'Export zip', delete: 'Delete' },
  rename: {
    title: 'Rename project',
    label: 'Name',
    message:
      'This changes the name in the list and the folder. The package name in pubspec.yaml stays the same.',
    done: 'Renamed to {{name}}',
  },
  delete: {
    title: 'Delete {{name}}?',
    message: 'Its files, builds and backups will be gone for good. Your signing keys stay.',
    done: 'Deleted {{name}}',
  },
  export: {
    subtitle: 'Your code and its Git history, without build output',
    toDownloads: 'Save to Downloads',
    share: 'Share',
    done: 'Saved to {{location}}',
  },
  exporting: 'Exporting {{name}}…',
  importing: 'Importing a project…',
  imported: 'Imported {{name}}',
  importFailed: 'That zip could not be imported',
  create: {
    title: 'New project',
    name: 'Project name',
    nameHint: 'Lowercase letters, digits and underscores, like habit_tracker',
    organization: 'Organization ID',
    organizationHint: 'Your app’s ID will be {{applicationId}}',
    template: 'Template',
    submit: 'Create project',
    caption: 'Works offline. A Git repository is set up for you.',
    busyCaption: 'Creating your project…',
  },
  templates: {
    app: { title: 'App', description: 'A counter with comments that explain each part' },
    game: { title: 'Game', description: 'A small game that you can play and change' },
    empty: { title: 'Empty', description: 'One screen and nothing else' },
  },
  uninstallReminder: {
    title: 'Keep a copy of your work',
    message:
      'Projects and signing keys live inside Pipit, and uninstalling it deletes them. Export a zip or push to Git now and then, and export each key you create.',
    confirm: 'Got it',
  },
  nameIssues: {
    required: 'Fill this in.',
    tooLong: 'Use 64 characters or fewer.',
    packageNameFormat: 'Start with a lowercase letter, then use only a–z, 0–9 and _.',
    reservedWord: 'Dart or Android reserves this word. Choose another name.',
    dependencyName: 'Flutter already uses a package with this name. Choose another.',
    directoryNameFormat: 'Use letters, digits, spaces, dots, - and _. Start with a letter or digit.',
    organizationFormat: 'Write a domain backwards, like com.example. Each part starts with a letter.',
    organizationKeyword: 'One part is a Java or Kotlin keyword, such as “in” or “new”. Change that part.',
    taken: 'You already have a project with this name.',
  } satisfies Record<NameIssue, string>,
  errors: {
    notFound: 'This project no longer exists.',
    notTrusted: 'Trust {{name}} first. Pipit asks when you build or preview it.',
    nameTaken: 'You already have a project named {{name}}.',
    invalidName: '“{{name}}” cannot be used as a project name.',
    creationFailed: 'Flutter could not create the project, and nothing was added.\n{{detail}}',
    noPubspec: '{{name}} has no pubspec.yaml, so it is not a Flutter project.',
    invalidFileName: 'Enter a name of up to 255 bytes without / or \\.',
    fileExists: '{{name}} already exists in that folder.',
    moveIntoItself: 'A folder cannot be moved into itself.',
  } satisfies Record<ProjectErrorCode, string>,
} as const;
