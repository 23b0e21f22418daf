import { routes } from '@/routes';
import { addLocalRemote, commitOnBranch, createGitProject } from '@dev/git/gitProjects';
import { commitFiles, writeFiles } from '@dev/git/repositories';
import { runGit } from '@dev/git/runProgram';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { openGitScreen, tapButton, tapDialogButton, test } from '../support/git';

function formatMainFile(title: string): string {
  return `import 'package:flutter/material.dart';

class Home extends StatelessWidget {
  @override
  Widget build(BuildContext context) {
    return Scaffold(
      appBar: AppBar(title: const Text('${title}')),
    );
  }
}
`;
}

const FILES = {
  'lib/main.dart': formatMainFile('Home'),
  'lib/old_name.dart': '// Moves\n',
  'notes.txt': 'Notes\n',
};

test('changes, diffs, history, branches and remotes', async ({ app, page, i18n, capture }) => {
  const services = await app.launchServices();
  const project = await createGitProject(services, FILES);
  const directory = project.rootDirectory;
  await addLocalRemote(services, project);
  await commitOnBranch(project, 'feature/weekly-streak-reminders-with-a-long-name', {
    'lib/reminders.dart': '// Soon\n',
  });
  await commitFiles(
    directory,
    { 'notes.txt': 'More notes\n' },
    'Describe the streak rules\n\nA missed day resets it.',
  );
  await writeFiles(directory, { 'lib/main.dart': formatMainFile('Habits') });
  await runGit(directory, 'mv', 'lib/old_name.dart', 'lib/habit.dart');
  await runGit(directory, 'add', '--all');
  await writeFiles(directory, {
    'lib/streak.dart': '// Streak\n'.repeat(48),
    'assets/icon.png': new Uint8Array([0]),
  });
  const selectTab = (name: string) => page.getByRole('radio', { name }).click();
  await openGitScreen(app, project);

  await page.getByRole('textbox').fill('init');
  await capture('git-changes');
  await tapButton(page, i18n.t('git:info.label', { title: i18n.t('git:terms.commit.title') }));
  await capture('git-explanation');
  await tapDialogButton(page, i18n.t('git:info.close'));
  await page.getByText('main.dart', { exact: true }).click();
  await page.getByText('Habits').waitFor();
  await capture('git-diff');
  await tapButton(page, i18n.t('ui:back'));
  await page.getByText('icon.png', { exact: true }).click();
  await page.getByText(i18n.t('git:diff.binaryTitle')).waitFor();
  await capture('git-diff-binary');
  await tapButton(page, i18n.t('ui:back'));

  await selectTab(i18n.t('git:tabs.history'));
  await page.getByText('Describe the streak rules').waitFor();
  await capture('git-history');
  await page.getByText('Describe the streak rules').click();
  await page.getByText('A missed day resets it.').waitFor();
  await capture('git-commit');
  await tapButton(page, i18n.t('ui:back'));

  await selectTab(i18n.t('git:tabs.remotes'));
  await page.getByText('origin', { exact: true }).waitFor();
  await capture('git-remotes');
  await tapButton(page, i18n.t('git:remotes.add'));
  await tapDialogButton(page, i18n.t('git:remotes.addConfirm'));
  await capture('git-remote-form');
  await tapDialogButton(page, i18n.t('ui:cancel'));

  await selectTab(i18n.t('git:tabs.branches'));
  await page.getByText(/^feature\/weekly/).waitFor();
  await capture('git-branches');
  await page.getByText(/^feature\/weekly/).click();
  await capture('git-branch-actions');
});

test('a merge with a conflict, then a detached HEAD offline', async ({ app, page, i18n, capture }) => {
  const project = await createGitProject(await app.launchServices(), FILES);
  await commitOnBranch(project, 'feature', {
    'lib/main.dart': formatMainFile('Streaks'),
    'notes.txt': 'Merged\n',
  });
  await commitFiles(project.rootDirectory, { 'lib/main.dart': formatMainFile('Habits') });
  await runGit(project.rootDirectory, 'switch', '--detach');
  await Promise.allSettled([runGit(project.rootDirectory, 'merge', 'feature')]);
  await openGitScreen(app, project);

  await page.getByText(i18n.t('git:conflicts.resolve')).waitFor();
  await capture('git-conflict');
  app.system.setConditions({ isOnline: false });
  await tapButton(page, i18n.t('git:operations.abort'));
  await tapDialogButton(page, i18n.t('git:operations.abort'));
  await page.getByText(i18n.t('git:changes.emptyTitle')).waitFor();
  await capture('git-detached-offline');
});

test('a project without a repository, then without commits', async ({ app, page, i18n, capture }) => {
  await openGitScreen(app, await createProjectWithFiles(await app.launchServices(), FILES));

  await page.getByText(i18n.t('git:initialize.title')).waitFor();
  await capture('git-not-repository');
  await tapButton(page, i18n.t('git:initialize.action'));
  await page.getByText(i18n.t('git:changes.firstCommit')).waitFor();
  await capture('git-no-commits');
  await page.getByRole('radio', { name: i18n.t('git:tabs.remotes') }).click();
  await capture('git-remotes-empty');
});

test('cloning, and the credentials that it needs', async ({ app, page, i18n, capture, httpsServer }) => {
  await app.open(routes.cloneProject);
  await page.getByRole('textbox').fill(httpsServer.getRepositoryUrl('stalled.git'));
  await capture('git-clone');
  await tapButton(page, i18n.t('git:clone.action'));
  await page.getByRole('progressbar').first().waitFor();
  await capture('git-clone-progress');
  await tapButton(page, i18n.t('ui:cancel'));

  await page.getByRole('textbox').fill(httpsServer.getRepositoryUrl('private.git'));
  await tapButton(page, i18n.t('git:clone.action'));
  await page.getByText(i18n.t('credentials:failure.tokenMissing')).waitFor();
  await capture('credentials-failure');
  await tapButton(page, i18n.t('credentials:list.add.https_token'));
  await capture('credentials-token');
});

test('stored credentials and SSH keys', async ({ app, page, i18n, capture }) => {
  const { credentials } = await app.launchServices();
  await credentials.addToken({ host: 'github.com', username: 'test-user', token: 'test-token' });
  await credentials.generateSshKey({ name: 'Pixel 9', host: '' });
  await app.open('/credentials');

  await page.getByText('Pixel 9').waitFor();
  await capture('credentials-list');
  await page.getByText('Pixel 9').click();
  await capture('credentials-ssh-key');
  await tapButton(page, i18n.t('ui:back'));
  await tapButton(page, i18n.t('credentials:list.add.ssh_key'));
  await capture('credentials-ssh-generate');
  await page.getByRole('radio', { name: i18n.t('credentials:sshKey.methods.import') }).click();
  await page.getByRole('textbox', { name: i18n.t('credentials:sshKey.name') }).fill('Laptop');
  await page
    .getByRole('textbox', { name: i18n.t('credentials:sshKey.privateKey') })
    .fill('ssh-ed25519 AAAAC3Nza');
  await tapButton(page, i18n.t('credentials:sshKey.submit.import'));
  await page.getByText(i18n.t('credentials:errors.publicKeyGiven')).waitFor();
  await capture('credentials-ssh-import');
});
