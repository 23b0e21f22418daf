// The one definition of the toolchain payload, for the app, the packer and the config plugins.
// Relative paths start at the app's files directory on a device, and at the prepared directory in the packer.
import { z } from 'zod';

import type { PayloadInfo, PayloadSection, ToolchainLayout, ToolName } from './toolchain';

/** Cannot change without rebuilding the payload, whose binaries embed `deviceRootDirectory`. */
export const applicationId = 'dev.pipit.ide';
export const deviceRootDirectory = `/data/data/${applicationId}/files`;

/** Of Flutter 3.44.1. The payload's SDK, the compiled-in embedding and the debug engine must all have it. */
export const flutterEngineHash = 'c416acfeb8126e097f758c664aaa3da929e27da0';

/** The version that Flutter's project template requests. */
export const ndkVersion = '28.2.13676358';

export const payloadDirectories = {
  prefix: 'usr',
  temporary: 'usr/tmp',
  flutter: 'usr/opt/flutter',
  jvms: 'usr/lib/jvm',
  jdk: 'usr/lib/jvm/java-21-openjdk',
  androidSdk: 'usr/opt/android-sdk',
  ndk: `usr/opt/android-sdk/ndk/${ndkVersion}`,
  gradleReadOnlyCache: 'usr/opt/gradle-cache',
  home: 'home',
  pubCache: 'home/.pub-cache',
  gradleUserHome: 'home/.gradle',
} as const;

const { prefix, flutter, jdk, androidSdk, pubCache, gradleUserHome } = payloadDirectories;

export const payloadToolPaths: Record<ToolName, string> = {
  flutter: `${flutter}/bin/flutter`,
  dart: `${flutter}/bin/cache/dart-sdk/bin/dart`,
  git: `${prefix}/bin/git`,
  ssh: `${prefix}/bin/ssh`,
  sshKeygen: `${prefix}/bin/ssh-keygen`,
  keytool: `${jdk}/bin/keytool`,
  jarsigner: `${jdk}/bin/jarsigner`,
  apksigner: `${prefix}/bin/apksigner`,
  bash: `${prefix}/bin/bash`,
  script: `${prefix}/bin/script`,
  stty: `${prefix}/bin/stty`,
};

export const aapt2Path = `${prefix}/bin/aapt2`;
export const execPreloadPath = `${prefix}/lib/libtermux-exec-direct-ld-preload.so`;

/** In unpacking order. A path belongs to the section whose root is its nearest ancestor. */
export const payloadSections: readonly { name: PayloadSection; roots: string[] }[] = [
  { name: 'system', roots: [prefix] },
  { name: 'flutter', roots: [flutter, `${pubCache}/hosted`, `${pubCache}/hosted-hashes`] },
  { name: 'jdk', roots: [payloadDirectories.jvms] },
  { name: 'androidSdk', roots: [androidSdk] },
  { name: 'gradle', roots: [payloadDirectories.gradleReadOnlyCache, `${gradleUserHome}/wrapper`] },
];

/** The packer writes here, below the repository root. Gradle adds this directory to the APK's assets. */
export const payloadOutputDirectory = 'payload';
export const payloadAssetDirectory = 'toolchain';
export const manifestAssetPath = `${payloadAssetDirectory}/manifest.json`;
/** Stored uncompressed in the APK. Not `gz`, which Android's packaging would decompress. */
export const partExtension = 'part';

export const payloadManifestSchema = z.object({
  payloadId: z.string(),
  unpackedBytes: z.number(),
  toolVersions: z.object({
    flutter: z.string(),
    dart: z.string(),
    jdk: z.string(),
    gradle: z.string(),
    androidGradlePlugin: z.string(),
    kotlin: z.string(),
    compileSdks: z.array(z.number()),
    ndk: z.string(),
    git: z.string(),
    openSsh: z.string(),
  }),
  bundledPackages: z.array(z.string()),
  flutterEngineHash: z.string(),
  sections: z.array(
    z.object({
      name: z.enum(payloadSections.map((section) => section.name)),
      /** Concatenated, the parts are one gzipped tar. */
      parts: z.array(z.object({ assetPath: z.string(), sizeBytes: z.number(), sha256: z.string() })).min(1),
    }),
  ),
}) satisfies z.ZodType<PayloadInfo>;

export type PayloadManifest = z.infer<typeof payloadManifestSchema>;

/** The input of the Kotlin `PayloadInstaller`, which documents each field. */
export interface InstallPlan {
  sections: { assetPath: string; sha256: string }[][];
  rootDirectory: string;
  stagingDirectory: string;
  replacedDirectories: string[];
  mergedDirectories: string[];
  receiptPath: string;
  receiptText: string;
}

export function getInstallStatePaths(rootDirectory: string) {
  return {
    stagingDirectory: `${rootDirectory}/payload-staging`,
    receiptPath: `${rootDirectory}/payload-receipt.json`,
  };
}

export function createInstallPlan(rootDirectory: string, manifest: PayloadManifest): InstallPlan {
  return {
    ...getInstallStatePaths(rootDirectory),
    sections: manifest.sections.map(({ parts }) =>
      parts.map(({ assetPath, sha256 }) => ({ assetPath, sha256 })),
    ),
    rootDirectory,
    replacedDirectories: [prefix],
    mergedDirectories: [payloadDirectories.home],
    receiptText: JSON.stringify(manifest),
  };
}

export function createToolchainLayout(rootDirectory: string): ToolchainLayout {
  const resolvePath = (relativePath: string) => `${rootDirectory}/${relativePath}`;
  return {
    toolPaths: Object.fromEntries(
      Object.entries(payloadToolPaths).map(([toolName, path]) => [toolName, resolvePath(path)]),
    ),
    flutterRoot: resolvePath(flutter),
    homeDirectory: resolvePath(payloadDirectories.home),
    pubCacheDirectory: resolvePath(pubCache),
    gradleUserHome: resolvePath(gradleUserHome),
    environment: {
      PREFIX: resolvePath(prefix),
      TERMUX__PREFIX: resolvePath(prefix),
      HOME: resolvePath(payloadDirectories.home),
      TMPDIR: resolvePath(payloadDirectories.temporary),
      SHELL: resolvePath(payloadToolPaths.bash),
      PATH: [flutter, jdk, prefix].map((directory) => resolvePath(`${directory}/bin`)).join(':'),
      // Redirects the /bin and /usr/bin shebangs of scripts such as gradlew into the prefix.
      LD_PRELOAD: resolvePath(execPreloadPath),
      LANG: 'en_US.UTF-8',
      JAVA_HOME: resolvePath(jdk),
      ANDROID_HOME: resolvePath(androidSdk),
      ANDROID_NDK_HOME: resolvePath(payloadDirectories.ndk),
      FLUTTER_ROOT: resolvePath(flutter),
      FLUTTER_PREBUILT_ENGINE_VERSION: flutterEngineHash,
      PUB_CACHE: resolvePath(pubCache),
      GRADLE_USER_HOME: resolvePath(gradleUserHome),
      GRADLE_RO_DEP_CACHE: resolvePath(payloadDirectories.gradleReadOnlyCache),
    },
    gradleProperties: {
      // Maven's aapt2 and every SDK download are x86-64 programs.
      'android.aapt2FromMavenOverride': resolvePath(aapt2Path),
      'android.builder.sdkDownload': 'false',
      // With this on, Termux's aapt2 can produce an APK that has no manifest.
      'android.enableResourceOptimizations': 'false',
      // Flutter's switch for R8 and resource shrinking, which exhaust a phone's memory.
      shrink: 'false',
    },
  };
}
