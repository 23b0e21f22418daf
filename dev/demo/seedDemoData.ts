import { createServices } from '@/createServices';

import type { DevDevice } from '../device/DevDevice';
import { createTestProject } from '../testing/testProjects';
import { seedBuilds } from './seedBuilds';

export async function seedDemoData(device: DevDevice): Promise<void> {
  const services = await createServices((await device.launchApp()).platform);
  await services.setup.runSetup();
  await services.components.installComponent('debugEngine');
  const recipeBox = await createTestProject(services, 'recipe_box', 'empty');
  const starRunner = await createTestProject(services, 'star_runner', 'game');
  const habitTracker = await createTestProject(services, 'habit_tracker', 'app');
  await seedBuilds(services, device.system, [habitTracker, starRunner, recipeBox]);
  await device.killApp();
}
