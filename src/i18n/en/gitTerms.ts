/** The explanations behind each "i", written for someone who is new to Git. */
export const gitTerms = {
  initialize: {
    title: 'Repository',
    text: 'A repository records the history of a project in a hidden .git folder. Initializing starts an empty history and changes none of your files.',
  },
  stage: {
    title: 'Stage',
    text: 'Staging picks the changes that go into your next commit. Anything you leave unstaged stays in your files, for a later commit.',
  },
  unstage: {
    title: 'Unstage',
    text: 'Staged changes go into your next commit. Unstaging takes a change back out of it, and leaves the file as it is.',
  },
  discard: {
    title: 'Discard',
    text: 'Discarding throws away a file’s unstaged changes, and deletes a file that Git has never recorded. It cannot be undone.',
  },
  diff: {
    title: 'Diff',
    text: 'A diff compares two versions of a file. Lines marked + were added and lines marked − were removed. The numbers are each line’s position before and after.',
  },
  commit: {
    title: 'Commit',
    text: 'A commit saves your staged changes as one step in the project’s history. It stays on this device until you push.',
  },
  identity: {
    title: 'Author',
    text: 'Every commit carries its author’s name and email. Anyone who can see the repository can read them.',
  },
  history: {
    title: 'History',
    text: 'The history, or log, lists the commits that lead to where you are now, newest first. Tap one to see what it changed.',
  },
  createBranch: {
    title: 'Branch',
    text: 'A branch is a separate line of work. Commits on it leave the other branches as they are, so you can try an idea and merge it when it is ready.',
  },
  switchBranch: {
    title: 'Switch',
    text: 'Switching changes your files to match another branch. Uncommitted changes come along, unless that branch changed the same files.',
  },
  deleteBranch: {
    title: 'Delete branch',
    text: 'This removes the branch from this device. Its commits are kept if they were merged or pushed, and Pipit warns you if they were not.',
  },
  merge: {
    title: 'Merge',
    text: 'Merging brings another branch’s commits into the current one. If both changed the same lines, Git asks you to resolve the conflict.',
  },
  conflict: {
    title: 'Conflict',
    text: 'Both sides changed the same lines, so Git put both versions in the file, between <<<<<<< and >>>>>>>. Keep what you want, delete the marker lines, then mark the file as resolved.',
  },
  markResolved: {
    title: 'Mark resolved',
    text: 'This tells Git that the file, as it is now, is the result you want.',
  },
  takeSide: {
    title: 'Take one side',
    text: 'This resolves the conflict with one side’s whole file, and drops the other side’s changes to it. It also works for images and other files that you cannot edit.',
  },
  continueOperation: {
    title: 'Finish',
    text: 'Once every conflict is resolved, finishing records the combined result in the history.',
  },
  abortOperation: {
    title: 'Abort',
    text: 'Aborting returns the branch and its files to how they were before you started. You can try again later.',
  },
  addRemote: {
    title: 'Remote',
    text: 'A remote is a copy of the repository on a server, such as GitHub. The main one is usually called origin.',
  },
  editRemote: {
    title: 'Remote address',
    text: 'Change the address when the repository has moved, or to go from HTTPS to SSH. Your commits stay as they are.',
  },
  removeRemote: {
    title: 'Remove remote',
    text: 'This project forgets the remote and its branches. Nothing is deleted on the server.',
  },
  fetch: {
    title: 'Fetch',
    text: 'Fetching downloads the remote’s new commits and branches, so that you can see what changed. It does not touch your files.',
  },
  pull: {
    title: 'Pull',
    text: 'Pulling fetches the remote’s new commits and merges them into your branch, which updates your files.',
  },
  push: {
    title: 'Push',
    text: 'Pushing uploads your commits to the remote, where they are safe even if you lose this device. The first push also links your branch to the remote one, its upstream.',
  },
  clone: {
    title: 'Clone',
    text: 'Cloning downloads a repository with its whole history as a new project, and remembers where it came from as the remote origin.',
  },
} as const;
