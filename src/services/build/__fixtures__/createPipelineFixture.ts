import type { DeviceConditions } from '@dev/device/conditions';
import { createTestApp } from '@dev/testing/createTestApp';
import { createTestProject } from '@dev/testing/testProjects';

export async function createPipelineFixture(conditions: Partial<DeviceConditions> = {}) {
  const app = await createTestApp();
  const project = await createTestProject(app);
  app.system.setConditions(conditions);
  return { app, project };
}
