export type ToolName =
  | 'flutter'
  | 'dart'
  | 'git'
  | 'ssh'
  | 'sshKeygen'
  | 'keytool'
  | 'jarsigner'
  | 'apksigner'
  | 'bash'
  | 'script'
  | 'stty';

/** Where the tools and their state are, whether or not the payload is unpacked yet. */
export interface ToolchainLayout {
  /** Absolute executable paths. A tool that this installation lacks has no entry. */
  toolPaths: Partial<Record<ToolName, string>>;
  flutterRoot: string;
  homeDirectory: string;
  pubCacheDirectory: string;
  gradleUserHome: string;
  /** Variables that every tool needs in order to start, such as PATH, HOME and JAVA_HOME. */
  environment: Record<string, string>;
  /** Entries for GRADLE_USER_HOME/gradle.properties that this payload needs. */
  gradleProperties: Record<string, string>;
}

export type OutputStream = 'stdout' | 'stderr';

export interface SpawnOptions {
  executablePath: string;
  args: string[];
  workingDirectory: string;
  environment: Record<string, string>;
  /** Receives UTF-8 text in batches that never split a character. */
  onOutput: (stream: OutputStream, text: string) => void;
}

export interface ProcessHandle {
  /** Does nothing once the process has closed its stdin. */
  writeStdin: (text: string) => Promise<void>;
  closeStdin: () => Promise<void>;
  /** Sends SIGTERM to the process group, then SIGKILL after a grace period, and waits for the exit. */
  killProcessGroup: () => Promise<void>;
  /** Resolves after the last output. Death by signal gives 128 + the signal number. */
  waitForExit: () => Promise<number>;
}

export interface DeviceInfo {
  supportedAbis: string[];
  /** As the kernel reports it: somewhat below the nominal size. */
  totalMemoryBytes: number;
  processorCount: number;
  apiLevel: number;
  /** False in a work profile or for a secondary user, where the paths embedded in the tools do not exist. */
  isPrimaryUser: boolean;
}

export interface ToolVersions {
  flutter: string;
  dart: string;
  jdk: string;
  gradle: string;
  androidGradlePlugin: string;
  kotlin: string;
  compileSdks: number[];
  ndk: string;
  git: string;
  openSsh: string;
}

export interface PayloadInfo {
  /** Changes whenever the payload's content changes. */
  payloadId: string;
  unpackedBytes: number;
  toolVersions: ToolVersions;
  /** `name-version` of each package that the payload puts in the pub cache. */
  bundledPackages: string[];
}

export interface PayloadStatus {
  /** Null when this build of the app carries no payload. */
  bundled: PayloadInfo | null;
  /** Null until an unpack has run to its end. */
  installed: PayloadInfo | null;
  /** True when an unpack started and did not finish. */
  wasInterrupted: boolean;
}

export type PayloadSection = 'system' | 'flutter' | 'jdk' | 'androidSdk' | 'gradle';

export interface UnpackProgress {
  section: PayloadSection;
  sectionIndex: number;
  sectionCount: number;
  unpackedBytes: number;
  totalBytes: number;
}

export interface Toolchain {
  layout: ToolchainLayout;
  /** Starts the process as the leader of a new process group. Rejects with `spawnFailed`. */
  spawnProcess: (options: SpawnOptions) => Promise<ProcessHandle>;
  /** Kills a process that left its group, such as a Gradle daemon, and waits until it is gone. */
  killProcess: (pid: number) => Promise<void>;
  getDeviceInfo: () => Promise<DeviceInfo>;
  getPayloadStatus: () => Promise<PayloadStatus>;
  /** Rejects with `payloadMissing`, `payloadCorrupt` or `diskFull`. */
  unpackPayload: (onProgress: (progress: UnpackProgress) => void) => Promise<void>;
}
