import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { routes } from '@/routes';
import type { ConnectionSettings } from '@/services/agent/AgentSettings';
import { assignFreePort } from '@dev/agent/agentClient';
import { createTestProject } from '@dev/testing/testProjects';

import type { AppDriver } from './test';

/** Opens Agent connection for a new App project, on `port` or else a free one. */
export async function openAgentScreen(app: AppDriver, port?: number): Promise<ConnectionSettings> {
  const services = await app.launchServices();
  const project = await createTestProject(services);
  const settings = await assignFreePort(services, project.id);
  if (port !== undefined) await services.agent.settings.setPort(project.id, port);
  await app.open(routes.projectPage(project.id, 'agent'));
  return { ...settings, port: port ?? settings.port };
}

export function getConnectionSwitch(page: Page, translator: i18n): Locator {
  return page.getByRole('switch', { name: translator.t('agent:connection.label') });
}

export function getConnectionStatus(page: Page, translator: i18n): Locator {
  return page.getByRole('status', { name: translator.t('agent:status.label') });
}

export async function turnConnectionOn(page: Page, translator: i18n): Promise<void> {
  await getConnectionSwitch(page, translator).click();
  await getConnectionStatus(page, translator).getByText(translator.t('agent:status.listening')).waitFor();
}
