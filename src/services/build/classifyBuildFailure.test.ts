import fc from 'fast-check';

import {
  formatDartFailure,
  formatGradleFailure,
  getFailureOutputs,
} from '@dev/tools/flutter/build/gradleFailures';

import { classifyBuildFailure, type FailedRun } from './classifyBuildFailure';
import { OutputDigest } from './OutputDigest';

const APP_DIRECTORY = '/data/projects/demo_app';
const OUTPUTS = getFailureOutputs(APP_DIRECTORY);

function classify(output: string, changes: Partial<FailedRun> = {}) {
  const run = {
    output,
    exitCode: 1,
    appDirectory: APP_DIRECTORY,
    flavor: null,
    heapMb: 2560,
    isKeyPropertiesMissing: false,
  };
  return classifyBuildFailure({ ...run, ...changes });
}

test.each(Object.entries(OUTPUTS))('classifies %s', (kind, output) => {
  expect(classify(output).kind).toBe(kind);
});

test.each([
  [OUTPUTS.compileError, 'lib/main.dart', 4],
  [OUTPUTS.kotlinError, 'android/app/src/main/kotlin/com/example/demo_app/MainActivity.kt', 5],
  [OUTPUTS.resourceError, 'android/app/src/main/AndroidManifest.xml', 5],
  [OUTPUTS.gradleScriptError, 'android/app/build.gradle.kts', 14],
  [
    "lib/ホーム 画面/home page.dart:7:3: Error: Expected ';' after this.",
    'lib/ホーム 画面/home page.dart',
    7,
  ],
  [`e: file://${APP_DIRECTORY}/android/My%20App/%E7%94%BB.kt:2:1 Syntax error`, 'android/My App/画.kt', 2],
  [`${APP_DIRECTORY}/android/A.java:1: error: illegal start of expression`, 'android/A.java', 1],
  [
    `${APP_DIRECTORY}/android/AndroidManifest.xml:12:5-33:19 Error:\n\tandroid:exported is needed`,
    'android/AndroidManifest.xml',
    12,
  ],
  [
    '../../home/.pub-cache/hosted/pub.dev/a-1.0.0/lib/a.dart:9:1: Error: Type not found.',
    '../../home/.pub-cache/hosted/pub.dev/a-1.0.0/lib/a.dart',
    9,
  ],
])('finds the location in output %#', (output, path, lineNumber) => {
  expect(classify(output)).toMatchObject({ location: { path, lineNumber } });
});

test.each([
  [OUTPUTS.missingArtifact, 'androidx.camera:camera-core:1.5.0'],
  [
    formatGradleFailure(
      "> Could not resolve all files for configuration ':app:runtime'.\n" +
        '   > Could not resolve com.example:missing-library:1.2.3.\n' +
        "      > Could not GET 'https://repo.example/missing-library-1.2.3.pom'.",
    ),
    'com.example:missing-library:1.2.3',
  ],
  [
    'Downloading https://services.gradle.org/distributions/gradle-8.14-all.zip\n' +
      'Exception in thread "main" java.net.UnknownHostException: services.gradle.org',
    'gradle-8.14-all.zip',
  ],
])('names the missing artifact in output %#', (output, artifactName) => {
  expect(classify(output)).toEqual({ kind: 'missingArtifact', artifactName });
});

test('prefers missing generated code to the errors that follow from it', () => {
  const output = formatDartFailure(
    "lib/user.dart:3:6: Error: Error when reading 'lib/user.g.dart': No such file or directory\n" +
      "lib/user.dart:9:3: Error: Method not found: '_$UserFromJson'.",
  );

  expect(classify(output)).toEqual({ kind: 'missingGeneratedCode', fileName: 'user.g.dart' });
});

test('names an imported package that the pubspec lacks', () => {
  const output = formatDartFailure(
    "Error: Couldn't resolve the package 'yaml' in 'package:yaml/yaml.dart'.\n" +
      "lib/main.dart:1:8: Error: Not found: 'package:yaml/yaml.dart'",
  );

  expect(classify(output)).toEqual({ kind: 'undeclaredPackage', packageName: 'yaml' });
});

test('treats exit code 137 without output as a kill by Android', () => {
  expect(classify('', { exitCode: 137 })).toEqual({ kind: 'killedByAndroid' });
});

test('does not blame key.properties for a null cast when the file exists', () => {
  const output = formatGradleFailure('null cannot be cast to non-null type kotlin.String');

  expect(classify(output).kind).toBe('unknown');
});

test("keeps Gradle's cause for an unknown failure", () => {
  expect(classify(OUTPUTS.unknown)).toEqual({
    kind: 'unknown',
    detail:
      "Execution failed for task ':app:generateLicenses'.\n> The license of one dependency could not be determined.",
  });
});

test('finds a compile error that thousands of later lines follow', () => {
  const digest = new OutputDigest();
  digest.addChunk('stderr', "lib/main.dart:4:1: Error: Expected ';' after this.\n");
  digest.addChunk('stderr', 'w: a deprecation warning\n'.repeat(5000));

  expect(classify(digest.getText()).kind).toBe('compileError');
});

test('gives the same result however the output is split into chunks', () => {
  const outputs = fc.constantFrom(...Object.values(OUTPUTS));
  fc.assert(
    fc.property(outputs, fc.integer({ min: 1, max: 80 }), (output, chunkLength) => {
      const digest = new OutputDigest();
      for (let index = 0; index < output.length; index += chunkLength) {
        digest.addChunk('stderr', output.slice(index, index + chunkLength));
      }
      expect(classify(digest.getText())).toEqual(classify(output));
    }),
    { seed: 1 },
  );
});
