import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  appendToAppScript,
  corruptKeyPassword,
  createTestKey,
  editProjectFile,
  FLAVORS_SCRIPT,
  runTestBuild,
} from '@dev/testing/testBuilds';

import { createPipelineFixture } from './__fixtures__/createPipelineFixture';
import { getBuildDirectory } from './BuildRecord';

const KEY_PROPERTIES_SCRIPT = 'val keystorePropertiesFile = rootProject.file("key.properties")\n';

test.each([
  ['noBuiltLine', 'missing'],
  ['staleOutput', 'stale'],
  ['noManifest', 'noManifest'],
  ['unsigned', 'wrongSigner'],
])('keeps no artifact when flutter exits with code 0 and %s', async (buildFailure, problem) => {
  const { app, project } = await createPipelineFixture({ buildFailure });

  const record = await runTestBuild(app, project);

  expect(record).toMatchObject({
    status: 'failed',
    failure: { kind: 'invalidOutput', problem },
    outputPath: null,
  });
  expect(readdirSync(getBuildDirectory(record))).toEqual(['build.log']);
});

test('rejects an artifact that another key signed', async () => {
  const { app, project } = await createPipelineFixture();
  const key = await createTestKey(app);
  jest.spyOn(app.signing, 'signArtifact').mockResolvedValue();

  const record = await runTestBuild(app, project, { mode: 'release', signingKeyId: key.id });

  expect(record.failure).toEqual({ kind: 'invalidOutput', problem: 'wrongSigner' });
});

test('fails with signingFailed when the signer rejects the keystore', async () => {
  const { app, project } = await createPipelineFixture();
  const key = await createTestKey(app);
  await corruptKeyPassword(app, key);
  jest.spyOn(app.signing, 'checkKey').mockResolvedValue('usable');

  const record = await runTestBuild(app, project, { signingKeyId: key.id });

  expect(record.failure?.kind).toBe('signingFailed');
});

test('fails a release without a key', async () => {
  const { app, project } = await createPipelineFixture();

  const record = await runTestBuild(app, project, { mode: 'release' });

  expect(record.failure).toEqual({ kind: 'keyUnusable', problem: 'notSelected' });
});

test('reports a wrong password in the check stage', async () => {
  const { app, project } = await createPipelineFixture();
  const key = await createTestKey(app);
  await corruptKeyPassword(app, key);

  const record = await runTestBuild(app, project, { mode: 'release', signingKeyId: key.id });

  expect(record.failure).toEqual({ kind: 'keyUnusable', problem: 'locked' });
  expect(record.stages).toMatchObject([{ name: 'check', status: 'stopped' }]);
});

test('fails with the shortfall when free space is below the estimate and the reserve', async () => {
  const { app, project } = await createPipelineFixture({ freeBytes: 1_200_000_000 });

  const record = await runTestBuild(app, project);

  expect(record.failure).toEqual({ kind: 'insufficientStorage', shortfallBytes: 300_000_000 });
});

test("fails with diskFull when Pipit's own writes fail", async () => {
  const { app, project } = await createPipelineFixture({ isDiskFull: true });

  expect((await runTestBuild(app, project)).failure).toEqual({ kind: 'diskFull' });
});

test('fails with the line of an invalid pubspec', async () => {
  const { app, project } = await createPipelineFixture();
  await editProjectFile(app, project, 'pubspec.yaml', () => 'name: demo_app\ndependencies: 3\n');

  const record = await runTestBuild(app, project);

  expect(record.failure).toMatchObject({
    kind: 'invalidPubspec',
    location: { path: 'pubspec.yaml', lineNumber: 2 },
  });
});

test('never builds a flavored project without a flavor', async () => {
  const { app, project } = await createPipelineFixture();
  await appendToAppScript(app, project, FLAVORS_SCRIPT);

  expect((await runTestBuild(app, project)).failure).toEqual({ kind: 'flavorRequired' });
});

test('fails with unknownFlavor for a typed name that Gradle lacks', async () => {
  const { app, project } = await createPipelineFixture();

  const record = await runTestBuild(app, project, { flavor: 'beta' });

  expect(record.failure).toEqual({ kind: 'unknownFlavor', flavor: 'beta' });
});

test('points an incompatible Gradle version at the line that sets it', async () => {
  const { app, project } = await createPipelineFixture({ buildFailure: 'incompatibleTool' });
  const path = 'android/gradle/wrapper/gradle-wrapper.properties';
  await editProjectFile(app, project, path, (text) => text.replace('9.1.0', '8.3'));

  expect((await runTestBuild(app, project)).failure).toMatchObject({ location: { path, lineNumber: 5 } });
});

test('masks a secret define in the failure and in its prompt', async () => {
  const { app, project } = await createPipelineFixture({ buildFailure: 'compileError' });
  const record = await runTestBuild(app, project, { dartDefines: ['API_TOKEN=Player'] });

  const prompt = await app.builds.createFailurePrompt(record, record.failure ?? { kind: 'interrupted' });

  expect(prompt).toContain("isn't defined for the type '****'");
  expect(prompt + JSON.stringify(record.failure)).not.toContain('Player');
});

test('classifies unmasked output when a secret equals a word that the parser needs', async () => {
  const { app, project } = await createPipelineFixture({ buildFailure: 'compileError' });

  const record = await runTestBuild(app, project, { dartDefines: ['API_TOKEN=Error'] });

  expect(record.failure?.kind).toBe('compileError');
});

describe('key.properties', () => {
  test('is reported when a script requires it', async () => {
    const { app, project } = await createPipelineFixture();
    await appendToAppScript(app, project, KEY_PROPERTIES_SCRIPT);

    expect((await runTestBuild(app, project)).failure).toEqual({ kind: 'missingKeyProperties' });
  });

  test('is created so that Git ignores it', async () => {
    const { app, project } = await createPipelineFixture();
    await editProjectFile(app, project, 'android/.gitignore', () => '/.gradle');

    await app.builds.createKeyProperties(project);

    expect(readFileSync(join(project.appDirectory, 'android/.gitignore'), 'utf8')).toBe(
      '/.gradle\nkey.properties\n',
    );
    expect(readFileSync(join(project.appDirectory, 'android/key.properties'), 'utf8')).toContain(
      'keyAlias=androiddebugkey',
    );
  });

  test('is never overwritten', async () => {
    const { app, project } = await createPipelineFixture();
    const path = join(project.appDirectory, 'android/key.properties');
    writeFileSync(path, 'keyAlias=mine\n');

    await app.builds.createKeyProperties(project);

    expect(readFileSync(path, 'utf8')).toBe('keyAlias=mine\n');
  });
});
