// SKELETON: the owner replaces this file and keeps these signatures working.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { PayloadInfo, ToolchainLayout } from '@/platform/toolchain';

import type { DeviceSystem } from '../device/DeviceSystem';
import { findExecutable } from './findExecutable';

/** Runs at every device start, in every test, so it must be quick. */
export async function installStandInToolchain(
  system: DeviceSystem,
  registryUrl: string,
): Promise<{ layout: ToolchainLayout; payloadInfo: PayloadInfo }> {
  const homeDirectory = join(system.directory, 'files', 'home');
  await mkdir(homeDirectory, { recursive: true });
  const flutterRoot = join(system.directory, 'files', 'usr', 'opt', 'flutter');
  const pubCacheDirectory = join(homeDirectory, '.pub-cache');
  const gradleUserHome = join(homeDirectory, '.gradle');
  return {
    layout: {
      toolPaths: {
        dart: findExecutable('dart'),
        git: findExecutable('git'),
        ssh: findExecutable('ssh'),
        sshKeygen: findExecutable('ssh-keygen'),
        keytool: findExecutable('keytool'),
        jarsigner: findExecutable('jarsigner'),
        bash: findExecutable('bash'),
        script: findExecutable('script'),
        stty: findExecutable('stty'),
      },
      flutterRoot,
      homeDirectory,
      pubCacheDirectory,
      gradleUserHome,
      gradleProperties: {},
      environment: {
        PATH: process.env.PATH ?? '',
        HOME: homeDirectory,
        LANG: 'C.UTF-8',
        GIT_CONFIG_NOSYSTEM: '1',
        FLUTTER_ROOT: flutterRoot,
        PUB_CACHE: pubCacheDirectory,
        GRADLE_USER_HOME: gradleUserHome,
        PUB_HOSTED_URL: registryUrl,
        PIPIT_CONDITIONS_PATH: system.conditionsPath,
      },
    },
    payloadInfo: {
      payloadId: 'stand-in',
      unpackedBytes: 4_200_000_000,
      bundledPackages: [],
      toolVersions: {
        flutter: '3.44.1',
        dart: '3.12.1',
        jdk: '17',
        gradle: '9.1.0',
        androidGradlePlugin: '9.0.1',
        kotlin: '2.3.20',
        compileSdks: [36],
        ndk: '28.2.13676358',
        git: '2',
        openSsh: '9',
      },
    },
  };
}
