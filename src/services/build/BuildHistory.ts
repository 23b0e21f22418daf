import { and, count, desc, eq, getTableColumns, inArray, isNull, lt, type SQL, sum } from 'drizzle-orm';

import { AppError } from '../core/AppError';
import type { CoreServices } from '../core/CoreServices';
import { projectsTable } from '../projects/schema';
import { type BuildRecord, type BuildRow, getBuildDirectory, getDurationMs, isFinished } from './BuildRecord';
import { buildsTable } from './schema';

const ESTIMATE_SAMPLE_COUNT = 3;

/** Each field that is present must match. */
export type BuildFilter = Partial<Pick<BuildRow, 'projectId' | 'status' | 'mode' | 'format' | 'flavor'>> & {
  beforeNumber?: number;
};

/** Builds are comparable when these fields are equal. */
type BuildVariant = Pick<BuildRow, 'projectId' | 'mode' | 'format' | 'flavor'>;

/** The build records and their files. */
export class BuildHistory {
  constructor(private readonly core: CoreServices) {}

  /** Newest first. */
  listBuilds(filter: BuildFilter, limit: number): Promise<BuildRecord[]> {
    return this.selectRecords(toCondition(filter)).limit(limit);
  }

  async findLatestBuild(filter: BuildFilter): Promise<BuildRecord | null> {
    return (await this.listBuilds(filter, 1))[0] ?? null;
  }

  async findBuild(buildId: string): Promise<BuildRecord | null> {
    return (await this.selectRecords(eq(buildsTable.id, buildId)))[0] ?? null;
  }

  async getBuild(buildId: string): Promise<BuildRecord> {
    const record = await this.findBuild(buildId);
    if (!record) throw new AppError('build', 'notFound', `No build has id ${buildId}`);
    return record;
  }

  listUnfinishedBuilds(): Promise<BuildRecord[]> {
    return this.selectRecords(inArray(buildsTable.status, ['queued', 'running']));
  }

  async listFinishedBuildIds(filter: BuildFilter): Promise<string[]> {
    const rows = await this.core.database
      .select({ id: buildsTable.id, status: buildsTable.status })
      .from(buildsTable)
      .where(toCondition(filter));
    return rows.filter(isFinished).map(({ id }) => id);
  }

  async getTotals(filter: BuildFilter): Promise<{ buildCount: number; totalBytes: number }> {
    const [totals] = await this.core.database
      .select({ buildCount: count(), totalBytes: sum(buildsTable.sizeBytes) })
      .from(buildsTable)
      .where(toCondition(filter));
    return { buildCount: totals?.buildCount ?? 0, totalBytes: Number(totals?.totalBytes ?? 0) };
  }

  async listVersionCodes(filter: BuildFilter): Promise<number[]> {
    const rows = await this.core.database
      .selectDistinct({ versionCode: buildsTable.versionCode })
      .from(buildsTable)
      .where(toCondition(filter));
    return rows.flatMap(({ versionCode }) => versionCode ?? []);
  }

  /** The latest successful build of `variant`, optionally before a build number. */
  findComparableBuild(variant: BuildVariant, beforeNumber?: number): Promise<BuildRecord | null> {
    return this.findLatestBuild({ ...toComparableFilter(variant), beforeNumber });
  }

  /** The median of the latest comparable builds, so that one cold build does not skew it. Null without any. */
  async estimateDurationMs(variant: BuildVariant): Promise<number | null> {
    const records = await this.listBuilds(toComparableFilter(variant), ESTIMATE_SAMPLE_COUNT);
    const durations = records.flatMap((record) => getDurationMs(record) ?? []).sort((a, b) => a - b);
    return durations[Math.floor((durations.length - 1) / 2)] ?? null;
  }

  async insertBuild(values: typeof buildsTable.$inferInsert): Promise<BuildRecord> {
    await this.core.database.insert(buildsTable).values(values);
    this.core.events.emit('dataChanged', { scope: 'builds' });
    return this.getBuild(values.id);
  }

  async updateBuild(buildId: string, changes: Partial<BuildRow>): Promise<void> {
    await this.core.database.update(buildsTable).set(changes).where(eq(buildsTable.id, buildId));
    this.core.events.emit('dataChanged', { scope: 'builds' });
  }

  /** Skips builds that are queued or running. Files go first, so an interruption leaves none unlisted. */
  async deleteBuilds(buildIds: string[]): Promise<void> {
    const { database, events, platform } = this.core;
    try {
      const records = await this.selectRecords(inArray(buildsTable.id, buildIds));
      for (const record of records.filter(isFinished)) {
        await platform.fileSystem.remove(getBuildDirectory(record));
        await database.delete(buildsTable).where(eq(buildsTable.id, record.id));
      }
    } finally {
      events.emit('dataChanged', { scope: 'builds' });
      events.emit('dataChanged', { scope: 'storage' });
    }
  }

  private selectRecords(condition: SQL | undefined) {
    return this.core.database
      .select({ ...getTableColumns(buildsTable), projectName: projectsTable.name })
      .from(buildsTable)
      .innerJoin(projectsTable, eq(projectsTable.id, buildsTable.projectId))
      .where(condition)
      .orderBy(desc(buildsTable.number));
  }
}

function toComparableFilter({ projectId, mode, format, flavor }: BuildVariant): BuildFilter {
  return { projectId, mode, format, flavor, status: 'succeeded' };
}

function toCondition({ beforeNumber, ...fields }: BuildFilter): SQL | undefined {
  const fieldConditions = (Object.keys(fields) as (keyof typeof fields)[]).map((name) => {
    const value = fields[name];
    if (value === undefined) return undefined;
    return value === null ? isNull(buildsTable[name]) : eq(buildsTable[name], value);
  });
  return and(
    ...fieldConditions,
    beforeNumber === undefined ? undefined : lt(buildsTable.number, beforeNumber),
  );
}
