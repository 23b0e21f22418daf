import { existsSync, rmSync } from 'node:fs';

import { findExecutable } from '../findExecutable';
import { STAND_IN_TOOL_VERSIONS } from '../toolVersions';
import { assertInProject, getEnvironmentVariable, parseFlags, ToolExit } from './commandLine';
import { runDart } from './pub';

export function runVersion(args: string[]): number {
  const { flutter, dart } = STAND_IN_TOOL_VERSIONS;
  if (parseFlags(args, { machine: { type: 'boolean' } }).values.machine) {
    const flutterRoot = getEnvironmentVariable('FLUTTER_ROOT');
    const versions = { frameworkVersion: flutter, flutterVersion: flutter, dartSdkVersion: dart };
    console.log(JSON.stringify({ ...versions, channel: 'stable', flutterRoot }, null, 2));
  } else {
    console.log(`Flutter ${flutter} • channel stable • development stand-in\nTools • Dart ${dart}`);
  }
  return 0;
}

export function runAnalyze(args: string[]): number {
  const { positionals } = parseFlags(args, { pub: { type: 'boolean' } });
  return runDart(['analyze', '--fatal-infos', ...positionals]) === 0 ? 0 : 1;
}

export function runTest(): number {
  assertInProject();
  throw new ToolExit('The development stand-in has no Flutter engine, so it cannot run tests.');
}

export function runClean(args: string[]): number {
  parseFlags(args, {});
  assertInProject();
  for (const directory of ['build', '.dart_tool'].filter((path) => existsSync(path))) {
    console.log(`Deleting ${directory}...`);
    rmSync(directory, { recursive: true });
  }
  return 0;
}

export function runDoctor(): number {
  console.log(`[!] Flutter ${STAND_IN_TOOL_VERSIONS.flutter} (development stand-in)`);
  for (const name of ['dart', 'git', 'keytool']) {
    const path = findExecutable(name);
    console.log(path ? `[✓] ${name} (${path})` : `[✗] ${name} is not on PATH`);
  }
  return 0;
}
