import type { CommandRule, CommandRules, ParsedArguments } from './CommandRule';

const DIFF_FLAGS =
  '-p --patch --no-patch -s --stat --shortstat --numstat --name-only --name-status --summary -w --ignore-all-space -M --no-renames --no-color';
const LOG_FLAGS = `${DIFF_FLAGS} -<n> --oneline --graph --decorate --all --reverse --merges --no-merges --first-parent --follow --abbrev-commit`;
const LOG_VALUE_OPTIONS =
  '-n --max-count --skip --since --until --author --grep -S -G --format --pretty --date -U --unified --diff-filter';
const LIST_FLAGS = '-l --list -a --all -r --remotes -v --verbose --show-current --no-color';
const SEQUENCER_FLAGS = '--abort --continue';
/** Configured diff programs are not the agent's to start. */
const NO_EXTERNAL_PROGRAMS = ['--no-ext-diff', '--no-textconv'];

const NO_OPERANDS: CommandRule['operands'] = { pattern: /^$/, description: 'no operands' };

const REMOTE_RULE: CommandRule = {
  hasRemoteOperand: true,
  operands: { pattern: /^[^-+:]/, description: 'a remote and branches, and neither forces nor deletes' },
};

function isListing({ options, operands }: ParsedArguments): boolean {
  const hasOnlyListOptions = [...options.keys()].every((option) => LIST_FLAGS.split(' ').includes(option));
  return hasOnlyListOptions && (operands.length === 0 || options.has('--list') || options.has('-l'));
}

export const GIT_RULES: CommandRules = {
  '--version': { isReadOnly: true },
  status: {
    isReadOnly: true,
    flags: '-s --short -b --branch --porcelain --porcelain=v1 --porcelain=v2 --ignored -u -uall -uno',
    valueOptions: '--untracked-files',
  },
  log: {
    isReadOnly: true,
    flags: LOG_FLAGS,
    valueOptions: LOG_VALUE_OPTIONS,
    addedArgs: NO_EXTERNAL_PROGRAMS,
  },
  show: {
    isReadOnly: true,
    flags: LOG_FLAGS,
    valueOptions: LOG_VALUE_OPTIONS,
    addedArgs: NO_EXTERNAL_PROGRAMS,
  },
  diff: {
    isReadOnly: true,
    flags: `${DIFF_FLAGS} --cached --staged --check`,
    valueOptions: '-U --unified --diff-filter',
    addedArgs: NO_EXTERNAL_PROGRAMS,
  },
  blame: { isReadOnly: true, flags: '-w -s', valueOptions: '-L', addedArgs: ['--no-textconv'] },
  'ls-files': {
    isReadOnly: true,
    flags: '-c --cached -m --modified -o --others -d --deleted --exclude-standard',
  },
  'rev-parse': { isReadOnly: true, flags: '--abbrev-ref --short --verify' },
  remote: { isReadOnly: true, flags: '-v --verbose', operands: NO_OPERANDS },
  branch: { isReadOnly: isListing, flags: `${LIST_FLAGS} -d --delete -D -m --move` },
  tag: {
    isReadOnly: (parsed) => isListing(parsed) && !parsed.options.has('-a'),
    flags: '-l --list -a -d --delete',
    valueOptions: '-m --message',
  },
  'stash list': { isReadOnly: true },
  stash: { flags: '-u --include-untracked --index', valueOptions: '-m --message' },
  init: { valueOptions: '-b --initial-branch', operands: NO_OPERANDS },
  add: { flags: '-A --all -u --update -N --intent-to-add -n --dry-run' },
  rm: { flags: '-r --cached -f --force' },
  mv: { flags: '-f --force' },
  commit: {
    flags: '-a --all --amend --no-edit --allow-empty -s --signoff -q --quiet',
    valueOptions: '-m --message',
  },
  restore: { flags: '-S --staged -W --worktree', valueOptions: '-s --source' },
  reset: { flags: '--soft --mixed --hard' },
  switch: { flags: '-d --detach', valueOptions: '-c --create' },
  checkout: { flags: '--detach --ours --theirs', valueOptions: '-b' },
  merge: { flags: `${SEQUENCER_FLAGS} --ff-only --no-ff --squash --no-edit`, valueOptions: '-m' },
  rebase: { flags: `${SEQUENCER_FLAGS} --skip`, valueOptions: '--onto' },
  'cherry-pick': { flags: `${SEQUENCER_FLAGS} --skip -n --no-commit` },
  revert: { flags: `${SEQUENCER_FLAGS} --no-edit -n --no-commit` },
  fetch: { flags: '--all -p --prune -t --tags', ...REMOTE_RULE },
  pull: { flags: '--ff-only --rebase --no-rebase --no-edit', ...REMOTE_RULE },
  push: { flags: '-u --set-upstream --tags -n --dry-run', ...REMOTE_RULE },
};
