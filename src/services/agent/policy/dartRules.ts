import type { CommandRule, CommandRules } from './CommandRule';

/** Leaves out descriptors such as `name:{path: …}`, which point outside the registry. */
const PACKAGE_OPERANDS: CommandRule['operands'] = {
  pattern: /^((dev|override):)?\w+(:[\w.+^<>= -]+)?$/,
  description: 'package names, such as http, dev:mocktail or http:^1.2.0',
};
const RESOLVE_FLAGS = '--offline -n --dry-run';
const TEST_VALUE_OPTIONS =
  '-n --name -N --plain-name -t --tags -x --exclude-tags -r --reporter -j --concurrency --timeout';

const SHARED_RULES: CommandRules = {
  '--version': { isReadOnly: true },
  'pub deps': { isReadOnly: true, flags: '--json --dev --no-dev', valueOptions: '-s --style' },
  'pub outdated': { isReadOnly: true, flags: '--json --show-all --transitive' },
  'pub get': { flags: `${RESOLVE_FLAGS} --enforce-lockfile`, operands: PACKAGE_OPERANDS },
  'pub add': { flags: `${RESOLVE_FLAGS} -d --dev`, operands: PACKAGE_OPERANDS },
  'pub remove': { flags: RESOLVE_FLAGS, operands: PACKAGE_OPERANDS },
  'pub upgrade': { flags: `${RESOLVE_FLAGS} --major-versions --tighten`, operands: PACKAGE_OPERANDS },
};

export const FLUTTER_RULES: CommandRules = {
  ...SHARED_RULES,
  analyze: {
    isReadOnly: true,
    flags: '--no-pub --fatal-infos --no-fatal-infos --fatal-warnings --no-fatal-warnings',
    // Otherwise it resolves packages first, which rewrites pubspec.lock.
    addedArgs: ['--no-pub'],
  },
  test: { flags: '--no-pub --coverage --update-goldens --fail-fast', valueOptions: TEST_VALUE_OPTIONS },
  'gen-l10n': {},
  clean: {},
};

export const DART_RULES: CommandRules = {
  ...SHARED_RULES,
  analyze: {
    isReadOnly: true,
    flags: '--fatal-infos --fatal-warnings --no-fatal-warnings',
    valueOptions: '--format',
  },
  format: {
    isReadOnly: ({ options }) => {
      const modes = [options.get('-o'), options.get('--output')].filter((mode) => mode !== undefined);
      return modes.length > 0 && modes.every((mode) => ['none', 'show', 'json'].includes(mode));
    },
    flags: '--set-exit-if-changed',
    valueOptions: '-o --output -l --line-length --page-width',
  },
  fix: { flags: '-n --dry-run --apply', valueOptions: '--code' },
  test: { flags: '--fail-fast', valueOptions: TEST_VALUE_OPTIONS },
  run: { flags: '--enable-asserts', hasScriptArguments: true },
};
