import { join } from 'node:path';

import { routes } from '@/routes';
import type { DeviceConditions } from '@dev/device/conditions';
import { insertTestBuild } from '@dev/testing/testBuilds';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import type { AppDriver } from './test';

export const APK_NAME = 'demo_app-1.0.0+1-debug.apk';

/** Opens the details of a finished build without running a tool. Returns the path of its APK. */
export async function openFinishedBuild(
  app: AppDriver,
  conditions: Partial<DeviceConditions> = {},
  { hasSeenHandoffExplanation = true } = {},
): Promise<string> {
  const services = await app.launchServices();
  const project = await createProjectWithFiles(services, {});
  const outputPath = join(project.dataDirectory, APK_NAME);
  await services.platform.fileSystem.writeBytes(outputPath, new Uint8Array(2_000_000));
  const { id } = await insertTestBuild(services, project, { outputPath });
  await services.settings.updateSettings({ hasSeenHandoffExplanation });
  app.system.setConditions(conditions);
  await app.open(routes.build(id));
  return outputPath;
}
