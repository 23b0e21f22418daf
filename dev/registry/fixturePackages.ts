import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { stringify } from 'yaml';

/** A package with a real one's name and dependency shape, and none of its code. */
export interface FixturePackage {
  name: string;
  description: string;
  /** Each version's pubspec fields, oldest version first. */
  versions: Record<string, object>;
  /** Beside the pubspec and an empty library. */
  files?: () => Record<string, string>;
}

const FLUTTER = { flutter: { sdk: 'flutter' } };
const HTTP_FIELDS = { dependencies: { async: '^2.5.0', http_parser: '^4.0.0' } };
const BUILDER_FIELDS = { dependencies: { build: '^4.0.0' } };

function definePackage(
  name: string,
  description: string,
  versions: FixturePackage['versions'],
  files?: FixturePackage['files'],
): FixturePackage {
  return { name, description, versions, files };
}

/** A federated plugin: the package that apps depend on, and its Android implementation. */
function definePlugin(name: string, version: string, description: string): FixturePackage[] {
  const implementationName = `${name}_android`;
  const android = { package: `dev.fixture.${name}`, pluginClass: 'FixturePlugin' };
  return [
    definePackage(name, description, {
      [version]: {
        dependencies: { ...FLUTTER, [implementationName]: '^2.0.0' },
        flutter: { plugin: { platforms: { android: { default_package: implementationName } } } },
      },
    }),
    definePackage(
      implementationName,
      `Android implementation of the ${name} plugin.`,
      {
        '2.2.0': { dependencies: FLUTTER, flutter: { plugin: { implements: name, platforms: { android } } } },
      },
      () => ({ 'android/build.gradle': '' }),
    ),
  ];
}

export const FIXTURE_PACKAGES: FixturePackage[] = [
  definePackage('cupertino_icons', 'Icons for Cupertino widgets.', { '1.0.8': {} }),
  definePackage('flutter_lints', 'Recommended lints for Flutter apps.', { '6.0.0': {} }, () => ({
    'lib/flutter.yaml': 'linter:\n  rules:\n    - avoid_print\n',
  })),

  definePackage('http', 'A composable, multi-platform, Future-based API for HTTP requests.', {
    '0.13.6': HTTP_FIELDS,
    '1.2.2': HTTP_FIELDS,
    '1.5.0': HTTP_FIELDS,
    '1.6.0': HTTP_FIELDS,
  }),
  definePackage('http_parser', 'Parses and serializes HTTP formats.', {
    '3.1.4': {},
    '4.0.2': {},
    '4.1.2': {},
  }),
  definePackage('http_legacy_adapter', 'Runs HTTP clients that were written for http_parser 3.', {
    // Cannot be resolved together with any version of http.
    '1.0.0': { dependencies: { http_parser: '^3.0.0' } },
  }),
  definePackage('async', 'Utility functions and classes for dart:async.', { '2.11.0': {}, '2.13.1': {} }),
  definePackage('dio', 'An HTTP client with interceptors, cancellation, form data and timeouts.', {
    '5.9.0': HTTP_FIELDS,
  }),
  definePackage('go_router', 'A declarative router for Flutter with deep links.', {
    '14.6.0': { dependencies: FLUTTER },
    '14.8.1': { dependencies: FLUTTER },
    '17.0.0': { dependencies: FLUTTER },
  }),
  definePackage('provider', 'State management on top of InheritedWidget.', {
    '6.1.2': { dependencies: FLUTTER },
    '6.1.5+1': { dependencies: FLUTTER },
  }),
  definePackage('intl', 'Formats and parses dates, numbers and messages.', { '0.19.0': {}, '0.20.2': {} }),
  definePackage('mocktail', 'A mock library for tests, without generated code.', { '1.0.4': {} }),

  ...definePlugin('shared_preferences', '2.5.3', 'Reads and writes simple key-value pairs.'),
  ...definePlugin('path_provider', '2.1.5', 'Finds the temporary and app data directories.'),
  ...definePlugin('url_launcher', '6.3.2', 'Opens web, phone, SMS and email URLs.'),
  ...definePlugin('image_picker', '1.2.0', 'Picks images from the library or takes a new picture.'),
  ...definePlugin('sqflite', '2.4.2', 'SQLite for Flutter.'),

  definePackage('build', 'The interfaces that code generators implement.', { '4.0.3': {} }),
  definePackage(
    'build_runner',
    'Runs the code generators of a project.',
    { '2.10.4': BUILDER_FIELDS },
    () => ({
      'bin/build_runner.dart': readFileSync(join(__dirname, 'build_runner.dart'), 'utf8'),
    }),
  ),
  definePackage('json_serializable', 'Generates code to convert to and from JSON.', {
    '6.11.2': BUILDER_FIELDS,
  }),
  definePackage('freezed', 'Generates immutable classes and unions.', { '3.2.3': BUILDER_FIELDS }),
];

export function findFixturePackage(name: string): FixturePackage | undefined {
  return FIXTURE_PACKAGES.find((fixture) => fixture.name === name);
}

export function getFixturePubspec({ name, description, versions }: FixturePackage, version: string): object {
  return { name, version, description, environment: { sdk: '^3.4.0' }, ...versions[version] };
}

/** The text of each file of one version, by relative path. */
export function getFixtureFiles(fixture: FixturePackage, version: string): Record<string, string> {
  return {
    'pubspec.yaml': stringify(getFixturePubspec(fixture, version)),
    [`lib/${fixture.name}.dart`]: 'library;\n',
    ...fixture.files?.(),
  };
}
