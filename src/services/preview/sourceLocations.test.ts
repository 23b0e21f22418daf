import fc from 'fast-check';

import { findSourceLocations, formatLocation } from './sourceLocations';

const dartPackage = { name: 'demo_app', directory: '/data/my app' };

test.each([
  ['#0      _HomeState.build (package:demo_app/ui/home.dart:28:24)', ['lib/ui/home.dart:28']],
  ['package:demo_app/main.dart 28:24      build', ['lib/main.dart:28']],
  ['  HomePage HomePage:file:///data/my%20app/lib/%E7%94%BB%E9%9D%A2.dart:3:47', ['lib/画面.dart:3']],
  ["lib/main.dart:10:22: Error: Undefined name 'x'.", ['lib/main.dart:10']],
  ['lib/main.dart:10:22 and lib/main.dart:10:30', ['lib/main.dart:10']],
  ['package:flutter/src/widgets/framework.dart 5931:27', []],
  ['package:demo_app_core/core.dart 1:1', []],
  ['lib/_engine/engine/window.dart 99:13', []],
  ['dart-sdk/lib/async/zone.dart 1:1', []],
  ['file:///data/other/lib/main.dart:1:1', []],
  ['package:demo_app/../../other/main.dart:1:1', []],
])('finds the project lines in %s', (text, expected) => {
  expect(findSourceLocations(text, dartPackage).map(formatLocation)).toEqual(expected);
});

test('never throws or leaves the package, whatever the app prints', () => {
  const property = fc.property(
    fc.constantFrom('package:demo_app/', 'file:///', 'lib/'),
    fc.string(),
    (prefix, name) =>
      findSourceLocations(`${prefix}${name}.dart:1:1`, dartPackage).every(
        ({ path }) => !/^(\/|\.\.\/)/.test(path),
      ),
  );
  fc.assert(property, { seed: 1 });
});
