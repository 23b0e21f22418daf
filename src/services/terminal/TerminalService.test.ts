import { join } from 'pathe';

import { withStagingDirectory } from '@/services/core/staging';
import { isProcessRunning } from '@dev/testing/isProcessRunning';
import { waitUntil } from '@dev/testing/waitUntil';

import { createTerminalFixture } from './__fixtures__/createTerminalFixture';

const TOKEN = 'test-token-0123456789';

/** Starts git with a child of its own that runs until it is killed. */
async function createRunningFixture() {
  const fixture = await createTerminalFixture();
  const completion = fixture.run(`git -c 'alias.wait=!echo pid=$$; exec sleep 600' wait`);
  await fixture.waitForOutput(/pid=\d+\n/);
  return { ...fixture, completion, childPid: Number(/pid=(\d+)/.exec(fixture.getOutput())?.[1]) };
}

describe('commands', () => {
  test('runs git in the project', async () => {
    const { run } = await createTerminalFixture({ '日本語.md': '' });

    expect(await run('git init -q && git status --short')).toBe('?? 日本語.md\n');
  });

  test('runs pub through flutter', async () => {
    const { run, system } = await createTerminalFixture();

    await run('pub deps');

    expect(system.commandLog.at(-1)?.join(' ')).toMatch(/flutter --no-version-check pub deps$/);
  });

  test('says what is allowed for any other command', async () => {
    const { run } = await createTerminalFixture();

    expect(await run('python3')).toMatch(
      /^python3 is not available. You can use: flutter, dart, pub, git, ssh, cd/,
    );
  });

  test('shows the exit code of a failure and skips the commands after it', async () => {
    const { run } = await createTerminalFixture();

    expect(await run('git status && echo after')).toMatch(/not a git repository.*\nExit code 128\n$/);
  });

  test('sends typed lines to the stdin of a running command', async () => {
    const { run, session } = await createTerminalFixture();
    const completion = run('git hash-object --stdin');
    await waitUntil(() => session.store.getState().inputMode === 'stdin');

    session.writeInput('hello\n');
    session.closeInput();

    expect(await completion).toBe('hello\nce013625030ba8dba906f756967f9e9ca394464a\n');
  });

  test('saves unsaved edits first', async () => {
    const { run, editor, project } = await createTerminalFixture();
    await editor.openFile(project, join(project.rootDirectory, 'README.md'));
    const content = editor.getSession(project).store.getState().activeTab?.content;
    if (content?.kind === 'text') content.buffer.setFileText('Edited\n');

    expect(await run('git grep --no-index -h Edited')).toBe('Edited\n');
  });

  test('announces changed files afterwards', async () => {
    const { run, events, project } = await createTerminalFixture();
    const handleFilesChanged = jest.fn();
    events.subscribe('filesChanged', handleFilesChanged);

    await run('git init');

    expect(handleFilesChanged).toHaveBeenCalledWith({ projectId: project.id });
  });

  test('waits for the package lock until it is interrupted', async () => {
    const { run, session, packages, project, waitForOutput } = await createTerminalFixture();
    void packages.withPackageLock(project, () => new Promise(() => undefined));
    const completion = run('pub get');
    await waitForOutput(/Waiting for a build/);

    await session.interrupt();

    expect(await completion).toMatch(/finish…\n\^C\n$/);
  });

  test('runs nothing in a working directory that was removed', async () => {
    const { run, readFile } = await createTerminalFixture();
    await run('cd lib && rm -r ../lib');

    expect(await run('rm README.md')).toContain('no longer exists');
    expect(await readFile('README.md')).toBe('Hello\n');
  });

  test.each(['flutter test', 'dart run', 'pub run build_runner', 'git status'])(
    'refuses %s in an untrusted project',
    async (line) => {
      const app = await createTerminalFixture();
      const project = await withStagingDirectory(app, (directory) =>
        app.projects.addExternalProject(directory, 'imported', ''),
      );
      const session = app.terminal.openSession(project);

      await session.runLine(line);

      expect(session.output.scrollback.readSlice(0, Infinity).text).toMatch(/trust/i);
      expect(app.system.commandLog).toEqual([]);
    },
  );
});

describe('secrets', () => {
  test.each([`echo ${TOKEN}`, 'cat token.txt', 'git grep --no-index -h test-', TOKEN])(
    'masks a stored token in %s',
    async (line) => {
      const { run, getOutput, credentials } = await createTerminalFixture({ 'token.txt': TOKEN });
      await credentials.addToken({ host: 'git.example.test', username: 'dev', token: TOKEN });

      await run(`${line} && history`);

      expect(getOutput()).toContain('****');
      expect(getOutput()).not.toContain(TOKEN);
    },
  );

  test('masks the agent token', async () => {
    const { run, agent, project } = await createTerminalFixture();
    const { token } = await agent.settings.getSettings(project.id);

    expect(await run(`echo ${token}`)).toBe('****\n');
  });

  test('gives git the stored token for its host', async () => {
    const { run, session, credentials } = await createTerminalFixture();
    await credentials.addToken({ host: 'git.example.test', username: 'dev', token: TOKEN });
    const completion = run('git credential fill');
    await waitUntil(() => session.store.getState().inputMode === 'stdin');

    session.writeInput('url=https://git.example.test\n\n');

    expect(await completion).toContain('username=dev\npassword=****\n');
  });
});

describe('a running command', () => {
  test('loses its whole process group to Ctrl-C', async () => {
    const { session, completion, childPid } = await createRunningFixture();

    await session.interrupt();

    expect(await completion).toMatch(/\^C\n$/);
    expect(isProcessRunning(childPid)).toBe(false);
  });

  test('holds the foreground service until it ends', async () => {
    const { session, system } = await createRunningFixture();
    expect(system.foregroundServiceTitle).toBe('Running git in demo_app');

    await session.interrupt();

    await waitUntil(() => system.foregroundServiceTitle === null);
  });

  test('does not block another session', async () => {
    const { terminal, project, session } = await createRunningFixture();
    const secondSession = terminal.openSession(project);

    await secondSession.runLine('cd lib');

    expect(secondSession.store.getState().workingDirectory).toMatch(/\/lib$/);
    expect(session.store.getState()).toMatchObject({
      programName: 'git',
      workingDirectory: project.rootDirectory,
    });
  });

  test('ends before its project is deleted', async () => {
    const { projects, project, childPid } = await createRunningFixture();

    await projects.deleteProject(project.id);

    expect(isProcessRunning(childPid)).toBe(false);
  });

  test('ends when the app is closed', async () => {
    const { system, completion, childPid } = await createRunningFixture();

    system.lifecycleChanges.emit('closed');
    await completion;

    expect(isProcessRunning(childPid)).toBe(false);
  });
});

describe('sessions', () => {
  test('exit closes the session and activates the remaining one', async () => {
    const { terminal, project, session } = await createTerminalFixture();

    await terminal.openSession(project).runLine('exit');

    expect(terminal.store.getState()[project.id]?.activeSession).toBe(session);
  });

  test('refuses a seventh session', async () => {
    const { terminal, project } = await createTerminalFixture();
    for (let index = 0; index < 5; index++) terminal.openSession(project);

    expect(() => terminal.openSession(project)).toThrow(
      expect.objectContaining({ code: 'tooManySessions' }) as Error,
    );
  });
});
