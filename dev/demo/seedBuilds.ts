import { setHours, setMinutes, subDays, subMinutes } from 'date-fns';

import type { Services } from '@/createServices';
import type { BuildOptions } from '@/services/build/BuildOptions';
import type { BuildRecord } from '@/services/build/BuildRecord';
import type { Project } from '@/services/projects/Project';
import { setPubspecVersion } from '@/services/pubspec/editPubspec';

import type { DeviceSystem } from '../device/DeviceSystem';
import { createBuildOptions, createTestKey, editProjectFile, runTestBuild } from '../testing/testBuilds';
import { waitUntil } from '../testing/waitUntil';

/**
 * Runs real builds through the stand-in tools and dates them over the last days. The first project gets
 * releases with the linked key `upload`, the second a failure, and the third a profile build.
 */
export async function seedBuilds(
  services: Services,
  system: DeviceSystem,
  projects: Project[],
): Promise<void> {
  const [releasedProject, failingProject, profiledProject] = projects;
  if (!releasedProject) return;
  const key =
    (await services.signing.listKeys()).find(({ alias }) => alias === 'upload') ??
    (await createTestKey(services));
  await services.projects.linkSigningKey(releasedProject.id, key.id);
  const release: Partial<BuildOptions> = { mode: 'release', signingKeyId: key.id };
  const setVersion = (project: Project, version: string) =>
    editProjectFile(services, project, 'pubspec.yaml', (text) => setPubspecVersion(text, version));

  if (profiledProject) {
    await backdateBuild(
      services,
      await runTestBuild(services, profiledProject, { mode: 'profile' }),
      getPastTime(5, 11, 5),
      163,
    );
  }
  await setVersion(releasedProject, '1.2.0+7');
  await backdateBuild(
    services,
    await runTestBuild(services, releasedProject, release),
    getPastTime(3, 13, 48),
    118,
  );
  await backdateBuild(
    services,
    await runTestBuild(services, releasedProject, { ...release, format: 'aab' }),
    getPastTime(3, 14, 30),
    131,
  );
  if (failingProject) {
    await setVersion(failingProject, '0.3.0+3');
    system.setConditions({ buildFailure: 'missingArtifact' });
    await backdateBuild(services, await runTestBuild(services, failingProject), getPastTime(1, 18, 2), 14);
    system.setConditions({ buildFailure: null });
  }

  system.setConditions({ buildDurationMs: 60_000 });
  const cancelledId = await services.builds.enqueueBuild(releasedProject, createBuildOptions());
  const progress = services.builds.findJob(cancelledId)?.store;
  await waitUntil(
    () => progress?.getState().log.tailLines.some((line) => line.startsWith('Running Gradle')) ?? true,
  );
  await services.builds.cancelBuild(cancelledId);
  system.setConditions({ buildDurationMs: 0 });
  await backdateBuild(
    services,
    await services.builds.history.getBuild(cancelledId),
    subMinutes(new Date(), 41),
    9,
  );
  await setVersion(releasedProject, '1.2.0+8');
  await backdateBuild(
    services,
    await runTestBuild(services, releasedProject, release),
    subMinutes(new Date(), 12),
    114,
  );
  await services.builds.options.saveOptions(releasedProject, createBuildOptions(release));
  system.notifications.clear();
}

function getPastTime(dayCount: number, hours: number, minutes: number): Date {
  return setMinutes(setHours(subDays(new Date(), dayCount), hours), minutes);
}

/** The compile stage takes up the difference between the real duration and `durationSeconds`. */
function backdateBuild(
  { builds }: Services,
  record: BuildRecord,
  startedAt: Date,
  durationSeconds: number,
): Promise<void> {
  const durationMs = durationSeconds * 1000;
  const realDurationMs = (record.stages ?? []).reduce((total, stage) => total + stage.durationMs, 0);
  const stages = record.stages?.map((stage) =>
    stage.name === 'compile'
      ? { ...stage, durationMs: stage.durationMs + Math.max(0, durationMs - realDurationMs) }
      : stage,
  );
  return builds.history.updateBuild(record.id, {
    startedAt,
    finishedAt: new Date(startedAt.getTime() + durationMs),
    stages,
  });
}
