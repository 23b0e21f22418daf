import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { filterPathsByName } from './fileNames';

async function searchFiles(files: Record<string, string>, query: string, maxMatchCount = 10) {
  const app = await createTestApp();
  return app.search.searchText(await createProjectWithFiles(app, files), query, { maxMatchCount });
}

test('finds text regardless of case, with its line and position', async () => {
  const matches = await searchFiles({ 'a.dart': '\uFEFFfirst\r\n  Text("Hello")\r\n' }, 'hello');

  expect(matches).toEqual([
    { relativePath: 'a.dart', lineNumber: 2, excerpt: 'Text("Hello")', matchIndex: 6 },
  ]);
});

test('reads the query as text, not as a pattern', async () => {
  expect(await searchFiles({ 'a.txt': 'abc\na.c(' }, 'a.c(')).toMatchObject([{ lineNumber: 2 }]);
});

test('skips binary files, Git data and build output', async () => {
  const files = { 'pubspec.yaml': '', 'a.bin': 'needle\0', '.git/HEAD': 'needle', 'build/log': 'needle' };

  expect(await searchFiles(files, 'needle')).toEqual([]);
});

test('stops at maxMatchCount', async () => {
  expect(await searchFiles({ 'a.txt': 'x\n'.repeat(100) }, 'x', 3)).toHaveLength(3);
});

test('puts matches in the file name before matches in the directory', () => {
  const paths = ['lib/home/view.dart', 'lib/home_page.dart', 'lib/main.dart'];

  expect(filterPathsByName(paths, 'HOME')).toEqual(['lib/home_page.dart', 'lib/home/view.dart']);
});
