import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';
import { findExecutable } from '@dev/tools/findExecutable';

import { projectsTable } from '../projects/schema';

async function createAnalysisFixture(dartPath: string | undefined) {
  const app = await createTestApp();
  app.platform.toolchain.layout.toolPaths.dart = dartPath;
  const project = await createProjectWithFiles(app, { 'lib/main.dart': '' });
  return { app, project, getState: () => app.analysis.getSession(project).results.store.getState() };
}

test('is unavailable without the Dart SDK', async () => {
  const { app, project, getState } = await createAnalysisFixture(undefined);

  expect(await app.analysis.getProblems(project)).toBeNull();
  expect(getState().status).toBe('unavailable');
});

test.each([
  ['exits at once', findExecutable('false')],
  ['cannot be started', '/missing/dart'],
])('reports a crash when the server %s', async (_name, dartPath) => {
  const { app, project, getState } = await createAnalysisFixture(dartPath);

  expect(await app.analysis.getProblems(project)).toBeNull();
  expect(getState().status).toBe('crashed');
});

test('starts no server for an untrusted project', async () => {
  const { app, project, getState } = await createAnalysisFixture(findExecutable('false'));
  await app.database.update(projectsTable).set({ isTrusted: false });

  await app.analysis.getProblems(project);

  expect(getState().status).toBe('untrusted');
  expect(app.system.commandLog).toEqual([]);
});

test('starts no server until every pause has ended', async () => {
  const { app, project, getState } = await createAnalysisFixture(findExecutable('false'));
  const resumeFirst = await app.analysis.pauseAnalysis();
  await app.analysis.pauseAnalysis();
  resumeFirst();

  await app.analysis.getProblems(project);

  expect(getState().status).toBe('paused');
});
