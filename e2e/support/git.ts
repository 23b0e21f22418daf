import type { Page } from '@playwright/test';

import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';
import { type HttpsGitServer, startHttpsGitServer } from '@dev/git/startHttpsGitServer';

import { type AppDriver, test as base } from './test';

/** `httpsServer` starts only for the tests that name it. */
export const test = base.extend<{ httpsServer: HttpsGitServer }>({
  httpsServer: async ({ app }, provide) => {
    const server = await startHttpsGitServer();
    const { platform } = await app.launchServices();
    await server.installCertificate(platform.toolchain.layout.homeDirectory);
    await provide(server);
    await server.close();
  },
});

export function openGitScreen(app: AppDriver, project: Project): Promise<void> {
  return app.open(routes.projectPage(project.id, 'git'));
}

/** Taps the button with exactly this name. Of several, the last is on the top screen. */
export async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function tapDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).last().click();
}
