import { createServices } from '@/createServices';

import type { DevDevice } from '../device/DevDevice';
import { createTestProject } from '../testing/testProjects';

export async function seedDemoData(device: DevDevice): Promise<void> {
  const services = await createServices((await device.launchApp()).platform);
  await services.setup.runSetup();
  await services.components.installComponent('debugEngine');
  await createTestProject(services, 'recipe_box', 'empty');
  await createTestProject(services, 'star_runner', 'game');
  await createTestProject(services, 'habit_tracker', 'app');
  await device.killApp();
}
