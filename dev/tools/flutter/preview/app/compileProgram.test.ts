import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { compileProgram } from './compileProgram';
import { CompileError } from './parseDart';
import { StandInApp } from './StandInApp';

function readTemplate(name: string): string {
  return readFileSync(
    join(__dirname, '../../../../../assets/bundled/templates', name, 'lib/main.dart'),
    'utf8',
  );
}

function renderSource(source: string): string {
  return new StandInApp(compileProgram(source), jest.fn()).render();
}

test.each([
  ['app', 'Times you tapped the button'],
  ['game', 'Find the pairs'],
  ['empty', 'Hello, world!'],
])('draws the %s template', (name, expectedText) => {
  expect(renderSource(readTemplate(name))).toContain(expectedText);
});

test('draws a file with a BOM and CRLF like a clean one', () => {
  const source = readTemplate('app');

  expect(renderSource(`\uFEFF${source.replaceAll('\n', '\r\n')}`)).toBe(renderSource(source));
});

test('draws markup in a string as text', () => {
  expect(renderSource("void main() { runApp(Text('<b>')); }")).toContain('&#60;b&#62;');
});

test.each([
  ['void main() {\n  runApp(Text("a");\n}', "lib/main.dart:2:9: Error: Can't find ')' to match '('."],
  [
    "void main() {\n  runApp(Text('a));\n}",
    "lib/main.dart:2:15: Error: String starting with ' must end with '.",
  ],
  ['void main() {\n  runApp(Text(a));\n}', "lib/main.dart:2:15: Error: Undefined name 'a'."],
])('reports the position of the error in %j', (source, expectedMessage) => {
  expect(() => compileProgram(source)).toThrow(expectedMessage);
});

test('either draws an edited template or reports a compile error', () => {
  const source = readTemplate('app');
  const property = fc.property(
    fc.nat(source.length),
    fc.nat(40),
    fc.string(),
    (index, removedCount, insertion) => {
      try {
        return renderSource(
          source.slice(0, index) + insertion + source.slice(index + removedCount),
        ).startsWith('<svg');
      } catch (error) {
        return error instanceof CompileError;
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
