import { basename, relative, resolve } from 'pathe';

import type { BuildFailure, SourceError, SourceErrorKind, SourceLocation } from './BuildFailure';
import { findSourceReference } from './logLines';

export interface FailedRun {
  /** Unmasked output of `flutter build`. */
  output: string;
  exitCode: number;
  appDirectory: string;
  flavor: string | null;
  heapMb: number;
  /** Whether a Gradle script reads key.properties and that file does not exist. */
  isKeyPropertiesMissing: boolean;
}

type Rule = (run: FailedRun) => BuildFailure | undefined;

const MAX_DETAIL_LINE_COUNT = 12;
const SIGKILL_EXIT_CODES = [9, 137];

const KILLED_PATTERN =
  /daemon disappeared unexpectedly|exit (?:value|code) (?:137|-9)\b|Daemon was stopped to free/;
const OUT_OF_MEMORY_PATTERN =
  /OutOfMemoryError|Java heap space|GC overhead limit|garbage collector is thrashing/;
const GENERATED_FILE_PATTERN =
  /Error when reading '([^']+\.(?:g|freezed|gr|gen|config|mocks|chopper|mapper)\.dart)'/;
const KEY_PROPERTIES_PATTERN =
  /key\.properties|null cannot be cast|(?:may|must) not be null|missing required property|Cannot convert 'null'/;
const CONFLICT_PATTERN =
  /^.*(?:Duplicate class \S+ found in modules|Conflict with dependency|Cannot find a version of).*$/m;
const INCOMPATIBLE_TOOL_PATTERN = new RegExp(
  `^.*(?:${[
    "lower than Flutter's minimum supported version",
    'Minimum supported Gradle version',
    'requires Android Gradle plugin',
    'Android Gradle plugin requires Java',
    'Unsupported class file major version',
    'compile against version \\d+ or later',
    'Failed to find (?:target with hash string|Build Tools|Platform SDK)',
    'NDK (?:not configured|at .* did not have|is not installed)',
    'No version of NDK matched',
    'minSdkVersion \\d+ cannot be smaller',
    'compiled with an incompatible version of Kotlin',
    'Gradle plugin (?:loader )?imperatively .* not possible',
    'using an unsupported Gradle project',
  ].join('|')}).*$`,
  'm',
);

// A full disk or a dead process causes the later kinds of error too, so the order matters.
const RULES: Rule[] = [
  ({ output }) => (output.includes('No space left on device') ? { kind: 'diskFull' } : undefined),
  ({ output, heapMb }) => (OUT_OF_MEMORY_PATTERN.test(output) ? { kind: 'outOfMemory', heapMb } : undefined),
  findKill,
  findMissingDartInput,
  (run) => findSourceError(run, 'compileError', /^(.+\.dart:\d+:\d+): Error: (.+)$/m),
  findMissingArtifact,
  findFlavorFailure,
  findMissingKeyProperties,
  findVersionConflict,
  findIncompatibleTool,
  (run) => findSourceError(run, 'gradleScriptError', /^e: (\S+\.gradle\.kts:\d+:\d+):? (.+)$/m),
  (run) => findSourceError(run, 'kotlinError', /^e: (\S+\.kt:\d+:\d+):? (.+)$/m),
  (run) => findSourceError(run, 'kotlinError', /^(.+\.java:\d+): error: (.+)$/m),
  (run) => findSourceError(run, 'resourceError', /^(.+\.xml:\d+)[\d:-]*:? (?:AAPT: error|Error):\s+(.+)$/m),
  findSigningFailure,
  findScriptFailure,
];

export function classifyBuildFailure(run: FailedRun): BuildFailure {
  for (const rule of RULES) {
    const failure = rule(run);
    if (failure) return failure;
  }
  return { kind: 'unknown', detail: getRelevantLines(run.output) };
}

/** Gradle's "What went wrong" section, or else the end of the output. */
export function getRelevantLines(output: string): string {
  const cause = /^\* What went wrong:\n([^]+?)\n\n/m.exec(output)?.[1];
  const lines = (cause ?? output).split('\n').filter((line) => line.trim() !== '' && !/^\s+at /.test(line));
  return (cause ? lines.slice(0, MAX_DETAIL_LINE_COUNT) : lines.slice(-MAX_DETAIL_LINE_COUNT)).join('\n');
}

function findKill({ output, exitCode }: FailedRun): BuildFailure | undefined {
  const wasKilled = SIGKILL_EXIT_CODES.includes(exitCode) || KILLED_PATTERN.test(output);
  return wasKilled ? { kind: 'killedByAndroid' } : undefined;
}

function findMissingDartInput({ output }: FailedRun): BuildFailure | undefined {
  const generatedPath = GENERATED_FILE_PATTERN.exec(output)?.[1];
  if (generatedPath) return { kind: 'missingGeneratedCode', fileName: basename(generatedPath) };
  const packageName = /Couldn't resolve the package '(\w+)'/.exec(output)?.[1];
  return packageName ? { kind: 'undeclaredPackage', packageName } : undefined;
}

function findMissingArtifact({ output }: FailedRun): BuildFailure | undefined {
  const isUnreachable = /Could not (?:GET|HEAD) '|java\.net\.\w+Exception/.test(output);
  const unreachableMatch =
    /Could not (?:resolve|download) (?:\S+ \()?([\w.-]+:[\w.-]+:[\w.+-]*[\w+])/.exec(output) ??
    /^Downloading \S+\/(gradle-\S+\.zip)/m.exec(output);
  const match =
    /No cached version of (\S+) available for offline mode/.exec(output) ??
    /could not resolve plugin artifact '(\S+)'/.exec(output) ??
    (isUnreachable ? unreachableMatch : null);
  return match?.[1] ? { kind: 'missingArtifact', artifactName: match[1] } : undefined;
}

function findFlavorFailure({ output, flavor }: FailedRun): BuildFailure | undefined {
  if (flavor === null) {
    const pattern = /must specify a --flavor|failed to produce an \.(?:apk|aab) file/;
    return pattern.test(output) ? { kind: 'flavorRequired' } : undefined;
  }
  const pattern = /Task '(?:assemble|bundle)\S+' (?:not found|is ambiguous)/;
  return pattern.test(output) ? { kind: 'unknownFlavor', flavor } : undefined;
}

function findMissingKeyProperties({ output, isKeyPropertiesMissing }: FailedRun): BuildFailure | undefined {
  return isKeyPropertiesMissing && KEY_PROPERTIES_PATTERN.test(output)
    ? { kind: 'missingKeyProperties' }
    : undefined;
}

function findVersionConflict({ output }: FailedRun): BuildFailure | undefined {
  const line = CONFLICT_PATTERN.exec(output)?.[0];
  return line ? { kind: 'versionConflict', detail: removeMarkers(line) } : undefined;
}

function findIncompatibleTool(run: FailedRun): BuildFailure | undefined {
  const line = INCOMPATIBLE_TOOL_PATTERN.exec(run.output)?.[0];
  return line
    ? { kind: 'incompatibleTool', detail: removeMarkers(line), location: findScriptLocation(run) }
    : undefined;
}

function findSigningFailure({ output }: FailedRun): BuildFailure | undefined {
  const detail = /KeytoolException: (.+)/.exec(output)?.[1];
  return detail ? { kind: 'signingFailed', detail } : undefined;
}

function findScriptFailure(run: FailedRun): BuildFailure | undefined {
  const location = findScriptLocation(run);
  return location ? { kind: 'gradleScriptError', detail: getRelevantLines(run.output), location } : undefined;
}

/** `pattern` captures the text that holds `file:line`, then the message. */
function findSourceError(
  run: FailedRun,
  kind: SourceErrorKind,
  pattern: RegExp,
): ({ kind: SourceErrorKind } & SourceError) | undefined {
  const [, reference, detail] = pattern.exec(run.output) ?? [];
  return reference && detail ? { kind, detail, location: toLocation(reference, run) } : undefined;
}

function findScriptLocation(run: FailedRun): SourceLocation | null {
  return toLocation(/^\* Where:\n(.+)$/m.exec(run.output)?.[1] ?? '', run);
}

function toLocation(text: string, { appDirectory }: FailedRun): SourceLocation | null {
  const reference = findSourceReference(text);
  if (!reference) return null;
  return {
    path: relative(appDirectory, resolve(appDirectory, reference.path)),
    lineNumber: reference.lineNumber,
  };
}

function removeMarkers(line: string): string {
  return line.replace(/^[\s>│]*(?:Error: |\[!\] )?/, '').replace(/[\s│]+$/, '');
}
