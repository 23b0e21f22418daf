import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import type { i18n } from 'i18next';
import sirv from 'sirv';

import { createServices, type Services } from '@/createServices';
import { createI18n } from '@/i18n/createI18n';
import { DevDevice } from '@dev/device/DevDevice';
import type { DeviceSystem } from '@dev/device/DeviceSystem';
import { EXPORT_DIRECTORY } from '@dev/host/expoCli';
import { startDevHost } from '@dev/host/startDevHost';

export interface AppDriver {
  /** The device around the app: conditions, handoffs, notifications, clipboard. */
  system: DeviceSystem;
  /**
   * Completes Setup and returns the app's services, running in Node, to arrange or inspect the device's data.
   * The device runs one app process at a time, so this ends the page's, and `open` ends this one.
   */
  launchServices: () => Promise<Services>;
  /** Starts the app in the page. Calling it again is an app kill and a restart. */
  open: (route?: string) => Promise<void>;
}

interface Fixtures {
  app: AppDriver;
  /** In the language of the Playwright project, for locators in screenshot files. */
  i18n: i18n;
  /** Saves the screen under `screenshots/`, or in the accessibility project checks it with axe. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  app: async ({ page, locale }, provide) => {
    const device = await DevDevice.start(await mkdtemp(join(tmpdir(), 'pipit-')), { systemLanguage: locale });
    const host = await startDevHost(device, { handleRequest: sirv(EXPORT_DIRECTORY, { single: true }) });
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));

    await provide({
      system: device.system,
      launchServices: async () => {
        const services = await createServices((await device.launchApp()).platform);
        if (!services.setup.store.getState().isComplete) await services.setup.runSetup();
        return services;
      },
      open: async (route = '/') => {
        await page.goto(host.url + route);
      },
    });

    // Closing the page first takes the failure screenshot while the app is still on screen.
    await page.context().close();
    await host.close();
    await device.stop();
    await rm(device.system.directory, { recursive: true, force: true, maxRetries: 5 });
    expect(pageErrors).toEqual([]);
  },

  i18n: ({ locale }, provide) => provide(createI18n(locale === 'ja' ? 'ja' : 'en')),

  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      // Reanimated's springs run in JavaScript here, so Playwright cannot wait for them.
      await page.waitForTimeout(700);
      if (project.name === 'accessibility') {
        const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
        const findings = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        );
        expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
      } else {
        await page.screenshot({
          path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
        });
      }
    }),
});

export { expect };
