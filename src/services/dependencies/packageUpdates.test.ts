import { parsePubspec } from '../pubspec/pubspec';
import { parsePackageUpdates, selectUpdates } from './packageUpdates';

/** `versions` are the current, upgradable and resolvable ones. A null `constraint` makes it transitive. */
function listUpdates(constraint: string | null, versions: (string | null)[]) {
  const [current, upgradable, resolvable] = versions.map((version) => version && { version });
  const pubspec = parsePubspec(`name: app\ndependencies:\n  ${constraint ? `http: ${constraint}` : ''}\n`);
  const json = JSON.stringify({ packages: [{ package: 'http', current, upgradable, resolvable }] });
  return parsePackageUpdates(`Waiting for another flutter command...\n${json}\n`, pubspec);
}

const COMPATIBLE = { isMajor: false, isOptIn: false, constrainingSection: null };
const MAJOR = { isMajor: true, isOptIn: true, constrainingSection: 'dependencies' };

test.each([
  ['a compatible update', '^1.0.0', ['1.0.0', '1.6.0', '1.6.0'], [COMPATIBLE]],
  ['a major upgrade as opt-in', '^1.0.0', ['1.6.0', '1.6.0', '2.0.0'], [MAJOR]],
  ['both kinds for one package', '^1.0.0', ['1.0.0', '1.6.0', '2.0.0'], [COMPATIBLE, MAJOR]],
  [
    'a major upgrade within `any` as opt-in',
    'any',
    ['1.0.0', '2.0.0', '2.0.0'],
    [{ ...MAJOR, constrainingSection: null }],
  ],
  ['a pinned version as opt-in', '1.0.0', ['1.0.0', '1.0.0', '1.6.0'], [{ ...MAJOR, isMajor: false }]],
  ['only the upgradable version of a transitive package', null, ['1.0.0', '1.6.0', '2.0.0'], [COMPATIBLE]],
  ['no downgrade', '^1.0.0', ['1.6.0', '1.5.0', '1.5.0'], []],
  ['no package that is not locked', null, [null, '1.0.0', '1.0.0'], []],
])('lists %s', (_, constraint, versions, expected) => {
  expect(listUpdates(constraint, versions)).toMatchObject(expected);
});

test.each([
  [[], '1.6.0'],
  [['http'], '2.0.0'],
])('with the opt-ins %j the update goes to %s', (optInNames, toVersion) => {
  const updates = listUpdates('^1.0.0', ['1.0.0', '1.6.0', '2.0.0']);

  expect(selectUpdates(updates, optInNames)).toMatchObject([{ toVersion }]);
});
