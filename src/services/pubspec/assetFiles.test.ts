import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { findMissingAssets, guessFont, listAssetCandidates } from './assetFiles';

test('offers files and their directories, but no source or platform file', () => {
  const filePaths = [
    '.gitignore',
    'android/icon.png',
    'assets/a.png',
    'lib/main.dart',
    'pubspec.yaml',
    'data.json',
  ];

  expect(listAssetCandidates(filePaths)).toEqual(['assets/', 'assets/a.png', 'data.json']);
});

test('offers a resolution variant under the name of its main asset', () => {
  expect(listAssetCandidates(['assets/2.0x/a.png'])).toEqual(['assets/', 'assets/a.png']);
});

test.each([
  ['fonts/Inter-ExtraBoldItalic.ttf', { family: 'Inter', weight: 800, isItalic: true }],
  ['fonts/Blackadder.otf', { family: 'Blackadder', weight: 400, isItalic: false }],
])('guesses the font of %s', (asset, expected) => {
  expect(guessFont(asset)).toEqual(expected);
});

test.each([
  ['assets/a.png', false],
  ['assets/', false],
  ['assets/variant.png', false],
  ['packages/other/a.png', false],
  ['assets/gone.png', true],
  ['assets', true],
  ['assets/a.png/', true],
  ['gone/a.png', true],
])('%s is missing: %s', async (assetPath, isMissing) => {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, { 'assets/a.png': '', 'assets/3x/variant.png': '' });

  const missingPaths = await findMissingAssets(app.platform.fileSystem, project.appDirectory, [assetPath]);

  expect(missingPaths).toEqual(isMissing ? [assetPath] : []);
});
