import { rm, symlink, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

import type { PayloadInfo, ToolchainLayout } from '@/platform/toolchain';

import type { DeviceSystem } from '../device/DeviceSystem';
import { bundleStandIn } from './bundleStandIn';
import { findExecutable } from './findExecutable';
import { SEEDED_PACKAGES, seedPubCache } from './seedPubCache';
import { STAND_IN_TOOL_VERSIONS } from './toolVersions';
import { writeFileWithParents } from './writeFileWithParents';

type FlutterSdk = Pick<ToolchainLayout, 'flutterRoot' | 'pubCacheDirectory' | 'toolPaths' | 'environment'>;

const PAYLOAD_INFO: PayloadInfo = {
  payloadId: 'stand-in',
  unpackedBytes: 4_200_000_000,
  bundledPackages: SEEDED_PACKAGES.map(({ name, version }) => `${name}-${version}`),
  toolVersions: STAND_IN_TOOL_VERSIONS,
};

/** Runs at every device start, in every test, so it must be quick. */
export async function installStandInToolchain(
  system: DeviceSystem,
  registryUrl: string,
): Promise<{ layout: ToolchainLayout; payloadInfo: PayloadInfo }> {
  const homeDirectory = join(system.directory, 'files', 'home');
  const gradleUserHome = join(homeDirectory, '.gradle');
  await writeFileWithParents(
    join(homeDirectory, '.dart-tool/dart-flutter-telemetry.config'),
    'reporting=0\n',
  );
  const sdk = process.env.PIPIT_FLUTTER_ROOT
    ? locateRealSdk(process.env.PIPIT_FLUTTER_ROOT)
    : await installStandInSdk(join(system.directory, 'files/usr/opt/flutter'), homeDirectory, registryUrl);

  const layout: ToolchainLayout = {
    ...sdk,
    homeDirectory,
    gradleUserHome,
    gradleProperties: {},
    toolPaths: {
      git: findExecutable('git'),
      ssh: findExecutable('ssh'),
      sshKeygen: findExecutable('ssh-keygen'),
      keytool: findExecutable('keytool'),
      jarsigner: findExecutable('jarsigner'),
      bash: findExecutable('bash'),
      script: findExecutable('script'),
      stty: findExecutable('stty'),
      ...sdk.toolPaths,
    },
    environment: {
      PATH: [join(sdk.flutterRoot, 'bin'), process.env.PATH].join(delimiter),
      HOME: homeDirectory,
      LANG: 'C.UTF-8',
      GIT_CONFIG_NOSYSTEM: '1',
      FLUTTER_ROOT: sdk.flutterRoot,
      PUB_CACHE: sdk.pubCacheDirectory,
      GRADLE_USER_HOME: gradleUserHome,
      PIPIT_CONDITIONS_PATH: system.conditionsPath,
      ...sdk.environment,
    },
  };
  return { layout, payloadInfo: PAYLOAD_INFO };
}

/** The real framework depends on real packages, so it uses this computer's pub cache and pub.dev. */
function locateRealSdk(flutterRoot: string): FlutterSdk {
  const androidHome = process.env.ANDROID_HOME;
  const javaHome = process.env.JAVA_HOME;
  return {
    flutterRoot,
    pubCacheDirectory: process.env.PUB_CACHE ?? join(homedir(), '.pub-cache'),
    toolPaths: {
      flutter: join(flutterRoot, 'bin/flutter'),
      dart: join(flutterRoot, 'bin/dart'),
      apksigner: findExecutable('apksigner'),
    },
    environment: {
      ...(androidHome && { ANDROID_HOME: androidHome }),
      ...(javaHome && { JAVA_HOME: javaHome }),
    },
  };
}

async function installStandInSdk(
  flutterRoot: string,
  homeDirectory: string,
  registryUrl: string,
): Promise<FlutterSdk> {
  const pubCacheDirectory = join(homeDirectory, '.pub-cache');
  const version = JSON.stringify({ flutterVersion: STAND_IN_TOOL_VERSIONS.flutter });
  await writeFileWithParents(join(flutterRoot, 'bin/cache/flutter.version.json'), version);
  await rm(join(flutterRoot, 'packages'), { force: true });
  await symlink(join(__dirname, 'packages'), join(flutterRoot, 'packages'));
  await seedPubCache(pubCacheDirectory, registryUrl);

  const binDirectory = join(flutterRoot, 'bin');
  return {
    flutterRoot,
    pubCacheDirectory,
    toolPaths: {
      flutter: await installLauncher('flutter', binDirectory),
      apksigner: await installLauncher('apksigner', binDirectory),
      dart: findExecutable('dart'),
    },
    environment: { PUB_HOSTED_URL: registryUrl, PIPIT_TOOLS_DIRECTORY: __dirname },
  };
}

async function installLauncher(toolName: string, binDirectory: string): Promise<string> {
  const launcherPath = join(binDirectory, toolName);
  const script = `#!/bin/sh\nexec "${process.execPath}" "${await bundleStandIn(toolName)}" "$@"\n`;
  await writeFile(launcherPath, script, { mode: 0o755 });
  return launcherPath;
}
