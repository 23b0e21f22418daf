import { dirname, join } from 'pathe';

import type { BuildOptions } from './BuildOptions';
import type { buildsTable } from './schema';

export type BuildRow = typeof buildsTable.$inferSelect;

export interface BuildRecord extends BuildRow {
  /** The project's current name. */
  projectName: string;
}

export function isFinished({ status }: Pick<BuildRow, 'status'>): boolean {
  return status !== 'queued' && status !== 'running';
}

/** Such as `1.2.0+7`. Empty when the version is unknown. */
export function formatVersion({
  versionName,
  versionCode,
}: Pick<BuildRow, 'versionName' | 'versionCode'>): string {
  return versionName === null || versionCode === null ? '' : `${versionName}+${versionCode}`;
}

export function getArtifactFileName(record: BuildRecord): string {
  const { projectName, flavor, mode, format } = record;
  return `${[projectName, formatVersion(record), flavor, mode].filter(Boolean).join('-')}.${format}`;
}

export function getDurationMs({ startedAt, finishedAt }: BuildRow): number | null {
  return finishedAt && finishedAt.getTime() - startedAt.getTime();
}

/** Holds the log and the artifact. */
export function getBuildDirectory({ logPath }: BuildRow): string {
  return dirname(logPath);
}

/** Holds the unverified artifact and Gradle's markers while the build runs. */
export function getWorkDirectory(record: BuildRow): string {
  return join(getBuildDirectory(record), 'work');
}

export function pickBuildOptions(source: BuildOptions): BuildOptions {
  const { mode, format, signingKeyId, flavor, entryFile, dartDefines, heapMb } = source;
  return { mode, format, signingKeyId, flavor, entryFile, dartDefines, heapMb };
}
