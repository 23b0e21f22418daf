// Lints all Kotlin, then compiles and tests the classes that import nothing from Android.
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createInstallPlan } from '../src/platform/payloadLayout';
import { createPreparedDirectory } from './payload/__fixtures__/createPreparedDirectory';
import { writePayload } from './payload/writePayload';
import { projectRoot, runProgram, runScript, withTemporaryDirectory } from './runScript';

const moduleDirectory = path.join(projectRoot, 'modules/toolchain');
const corePackage = 'dev.pipit.toolchain.core';
const getSourceDirectory = (sourceSet: 'main' | 'test') =>
  path.join(moduleDirectory, 'android/src', sourceSet, 'java', ...corePackage.split('.'));

const libraryDirectory = process.env.PIPIT_JAVA_LIBRARY_DIRECTORY ?? '/usr/share/java';
const debianPackagesByJar = {
  'junit4.jar': 'junit4',
  'hamcrest.jar': 'libhamcrest-java',
  'commons-compress.jar': 'libcommons-compress-java',
  'gson.jar': 'libgoogle-gson-java',
};

runScript(() =>
  withTemporaryDirectory(async (workDirectory) => {
    const testJar = path.join(workDirectory, 'tests.jar');
    const libraries = findLibraries();
    runProgram('ktlint', ['**/*.kt'], { cwd: moduleDirectory });
    compileTests(libraries, testJar);
    await createPayloadFixture(workDirectory);
    runTests([testJar, ...libraries], workDirectory);
  }),
);

function findLibraries(): string[] {
  return Object.entries(debianPackagesByJar).map(([jarName, packageName]) => {
    const jarPath = path.join(libraryDirectory, jarName);
    if (!existsSync(jarPath))
      throw new Error(`${jarPath} is missing. Debian's package ${packageName} has it.`);
    return jarPath;
  });
}

function compileTests(libraries: string[], testJar: string): void {
  runProgram('kotlinc', [
    getSourceDirectory('main'),
    getSourceDirectory('test'),
    ...['-classpath', libraries.join(path.delimiter)],
    // The app's Kotlin version, and the Java API that Android 9 has.
    ...['-language-version', '2.2', '-Xjdk-release=1.8', '-Werror'],
    ...['-include-runtime', '-d', testJar],
  ]);
}

async function createPayloadFixture(directory: string): Promise<void> {
  const preparedDirectory = path.join(directory, 'prepared');
  createPreparedDirectory(preparedDirectory);
  const outputDirectory = path.join(directory, 'packed');
  const manifest = await writePayload({ preparedDirectory, outputDirectory, maxPartBytes: 100_000 });
  writeFileSync(path.join(directory, 'plan.json'), JSON.stringify(createInstallPlan('$ROOT', manifest)));
}

function runTests(classpath: string[], payloadFixtureDirectory: string): void {
  const testClasses = readdirSync(getSourceDirectory('test'))
    .filter((fileName) => fileName.endsWith('Test.kt'))
    .map((fileName) => `${corePackage}.${path.basename(fileName, '.kt')}`);
  const args = [
    ...['-classpath', classpath.join(path.delimiter)],
    `-Dpipit.sharedCasesDirectory=${path.join(moduleDirectory, 'sharedCases')}`,
    `-Dpipit.payloadFixtureDirectory=${payloadFixtureDirectory}`,
    'org.junit.runner.JUnitCore',
    ...testClasses,
  ];
  // The JVM takes the encoding of file names and arguments from the locale. Android's is always UTF-8.
  runProgram('java', args, { env: { ...process.env, LC_ALL: 'C.UTF-8' } });
}
