import type { projectsTable } from './schema';

export type ProjectRow = typeof projectsTable.$inferSelect;
export type ProjectTemplate = NonNullable<ProjectRow['template']>;

export interface Project extends ProjectRow {
  /** The repository root, which the file tree shows. */
  rootDirectory: string;
  /** The directory of the app's pubspec.yaml. It is `rootDirectory` or lies under it. */
  appDirectory: string;
  /** Pipit's own files for this project. */
  dataDirectory: string;
}
