import type { ToolVersions } from '@/platform/toolchain';

/** The versions whose behaviour the stand-ins imitate. */
export const STAND_IN_TOOL_VERSIONS: ToolVersions = {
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
};
