import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { findExecutable } from '../../findExecutable';

const PACKAGE_CONFIG_PATH = '.dart_tool/package_config.json';

/** The errors that need no type checking, in the compiler's format: bad syntax and missing imports. */
export function findDartErrors(): string[] {
  const paths = readdirSync('lib', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.dart'))
    .map((path) => join('lib', path));
  return [...paths.flatMap(findMissingImports), ...findSyntaxErrors()];
}

function findMissingImports(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      const uri = /^(?:import|export|part) ['"](.+?)['"]/.exec(line)?.[1];
      if (uri === undefined || uri.startsWith('dart:')) return [];
      const position = `${path}:${index + 1}:${line.indexOf(uri)}`;
      const packageName = /^package:(\w+)\//.exec(uri)?.[1];
      if (packageName === undefined) {
        const targetPath = join(dirname(path), uri);
        if (existsSync(targetPath)) return [];
        return [`${position}: Error: Error when reading '${targetPath}': No such file or directory`, line];
      }
      if (isPackageResolved(packageName)) return [];
      const summary = `Error: Couldn't resolve the package '${packageName}' in '${uri}'.`;
      return [summary, `${position}: Error: Not found: '${uri}'`, line];
    });
}

function isPackageResolved(packageName: string): boolean {
  // Without the Dart SDK, or in a pub workspace, there is no configuration here to check against.
  if (!existsSync(PACKAGE_CONFIG_PATH)) return true;
  return readFileSync(PACKAGE_CONFIG_PATH, 'utf8').includes(`"name": "${packageName}"`);
}

function findSyntaxErrors(): string[] {
  const dartPath = findExecutable('dart');
  if (!dartPath) return [];
  const { stderr } = spawnSync(dartPath, ['format', '--output=none', 'lib'], { encoding: 'utf8' });
  return [...stderr.matchAll(/^line (\d+), column (\d+) of (.+?): (.+)$/gm)].map(
    ([, line = '', column = '', path = '', message = '']) => `${path}:${line}:${column}: Error: ${message}`,
  );
}
