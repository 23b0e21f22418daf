import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';

import { getGradleSettings } from './gradleHome';

test.each([
  [3.6, { heapMb: 1280, workerCount: 2, isLowMemory: true }],
  [5.5, { heapMb: 2048, workerCount: 2, isLowMemory: false }],
  [7.4, { heapMb: 2560, workerCount: 4, isLowMemory: false }],
  [15, { heapMb: 4096, workerCount: 4, isLowMemory: false }],
])('derives the settings for %d GiB of memory', (memoryGib, expected) => {
  const device = {
    totalMemoryBytes: memoryGib * 2 ** 30,
    processorCount: 8,
    apiLevel: 35,
    isPrimaryUser: true,
    supportedAbis: [],
  };

  expect(getGradleSettings(device, null)).toEqual(expected);
});

test("replaces its own properties and keeps the user's", async () => {
  const { builds, platform } = await createTestApp();
  const path = join(platform.toolchain.layout.gradleUserHome, 'gradle.properties');
  await platform.fileSystem.writeText(path, 'org.gradle.jvmargs=-Xmx8G\nMAPBOX_USER=me\n');

  await builds.configureGradle();

  expect(readFileSync(path, 'utf8').match(/-Xmx\w+|MAPBOX_USER=me/g)).toEqual([
    'MAPBOX_USER=me',
    '-Xmx2560m',
  ]);
});
