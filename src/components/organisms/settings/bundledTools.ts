import type { ToolVersions } from '@/platform/toolchain';

interface BundledTool {
  name: string;
  versionKey?: keyof ToolVersions;
  license: string;
  /** Where its source and its licence text are. */
  url: string;
}

const ANDROID_TERMS = { license: 'Android SDK License', url: 'https://developer.android.com/studio/terms' };

/** The contents of the payload, as docs/toolchain-payload.md describes them. */
export const BUNDLED_TOOLS: BundledTool[] = [
  {
    name: 'Flutter',
    versionKey: 'flutter',
    license: 'BSD-3-Clause',
    url: 'https://github.com/flutter/flutter',
  },
  { name: 'Dart', versionKey: 'dart', license: 'BSD-3-Clause', url: 'https://github.com/dart-lang/sdk' },
  {
    name: 'OpenJDK',
    versionKey: 'jdk',
    license: 'GPL-2.0 with Classpath Exception',
    url: 'https://openjdk.org/legal/gplv2+ce.html',
  },
  { name: 'Gradle', versionKey: 'gradle', license: 'Apache-2.0', url: 'https://github.com/gradle/gradle' },
  {
    name: 'Android Gradle Plugin',
    versionKey: 'androidGradlePlugin',
    license: 'Apache-2.0',
    url: 'https://android.googlesource.com/platform/tools/base',
  },
  { name: 'Kotlin', versionKey: 'kotlin', license: 'Apache-2.0', url: 'https://github.com/JetBrains/kotlin' },
  { name: 'Android SDK', versionKey: 'compileSdks', ...ANDROID_TERMS },
  { name: 'Android NDK', versionKey: 'ndk', ...ANDROID_TERMS },
  { name: 'Git', versionKey: 'git', license: 'GPL-2.0', url: 'https://github.com/git/git' },
  {
    name: 'OpenSSH',
    versionKey: 'openSsh',
    license: 'BSD',
    url: 'https://github.com/openssh/openssh-portable',
  },
  {
    name: 'Termux packages',
    license: 'GPL, BSD, Apache-2.0',
    url: 'https://github.com/termux/termux-packages',
  },
  { name: 'termux-flutter-wsl', license: 'GPL-3.0', url: 'https://github.com/ImL1s/termux-flutter-wsl' },
];
