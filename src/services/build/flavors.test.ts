import fc from 'fast-check';

import { parseFlavors } from './flavors';

const wrapFlavors = (body: string) => `android {\n  productFlavors {\n${body}\n  }\n}\n`;

test.each([
  ['Groovy blocks', 'dev {}\nprod { applicationIdSuffix ".prod" }'],
  ['blocks on one line', 'dev {} prod {}'],
  ['braces on their own lines', 'dev\n{\n}\nprod\n{\n}'],
  ['quoted Groovy names', `"dev" {}\n'prod' {}`],
  ['create and register', 'create("dev") {}\nregister("prod")'],
  ['a named argument and maybeCreate', 'create(name = "dev") {}; maybeCreate("prod").apply {}'],
  ['delegates', 'val dev by creating {}\nval prod by registering'],
  ['a value that holds the result', 'val first = create("dev")\ncreate("prod") { initWith(first) }'],
  ['nested blocks', 'dev { ndk { abiFilters "arm64-v8a" } }\nprod { externalNativeBuild { cmake {} } }'],
  ['container methods', 'dev {}\nprod {}\nall { flavor -> flavor.x = 1 }\nconfigureEach {}'],
  ['a condition', 'dev {}\nif (isPublic) { prod {} }'],
  ['comments', '// old {}\ndev {} /* beta {}\n} */\nprod {} // }'],
  ['a nested Kotlin comment', 'create("dev")\n/* /* note */ create("old") */\ncreate("prod")'],
  ['a glob in a Groovy comment', 'dev {}\n/* libs/*.jar */\nprod { exclude "**/*.so" }'],
  ['braces in strings', `dev { resValue "string", "a", "}" }\nprod { x = '{' }`],
  ['comment markers in strings', 'dev { url = "https://a/*" }\nprod { x = "*/" }'],
  ['escaped quotes', 'dev { buildConfigField "String", "A", "\\"}\\"" }\nprod {}'],
  ['interpolation', 'dev { x = "${map["}"]}" }\nprod {}'],
  ['a raw string', 'create("dev") { x = """\n} "\n""" }\ncreate("prod")'],
  ['a slashy string', "dev { x = name =~ /['{]/ }\nprod {}"],
  ['a flavor that is configured again', 'create("dev")\ncreate("prod")\ngetByName("dev") {}'],
])('reads %s', (_, body) => {
  expect(parseFlavors([wrapFlavors(body)])).toEqual(['dev', 'prod']);
});

test('reads a script with a BOM and CRLF', () => {
  expect(parseFlavors([`\uFEFF${wrapFlavors('dev {}\nprod {}').replaceAll('\n', '\r\n')}`])).toEqual([
    'dev',
    'prod',
  ]);
});

test('reads calls on the container', () => {
  expect(parseFlavors(['android.productFlavors.create("dev") {}\nandroid.productFlavors.all {}'])).toEqual([
    'dev',
  ]);
});

test('ignores create outside productFlavors', () => {
  const script = 'android { signingConfigs { create("release") {} }\n buildTypes { create("staging") } }';

  expect(parseFlavors([script])).toEqual([]);
});

test('ignores names that are computed', () => {
  expect(parseFlavors([wrapFlavors('names.forEach { create(it) }\ncreate("v${major}")')])).toEqual([]);
});

test.each([
  'flavorDimensions "tier", "env"',
  'flavorDimensions "tier",\n  "env"',
  'flavorDimensions = ["tier", "env"]',
  'flavorDimensions += listOf(\n"tier",\n"env",\n)',
  'flavorDimensions.add("tier")\nflavorDimensions.add("env")',
])('combines dimensions in the order of %j', (declaration) => {
  const body = [
    'dev { dimension "env" }',
    'prod { dimension = "env" }',
    'free { dimension("tier") }',
    'paid { setDimension("tier") }',
  ];

  expect(parseFlavors([`${declaration}\n${wrapFlavors(body.join('\n'))}`])).toEqual([
    'freeDev',
    'freeProd',
    'paidDev',
    'paidProd',
  ]);
});

test('merges the flavors of applied scripts', () => {
  const appScript = `flavorDimensions "tier", "env"\n${wrapFlavors('free { dimension "tier" }')}`;

  expect(parseFlavors([appScript, wrapFlavors('dev { dimension "env" }')])).toEqual(['freeDev']);
});

test('is unaffected by any text inside a comment or a string', () => {
  const noise = fc.string({ unit: fc.constantFrom('{', '}', '(', '/', '*', ' ', 'create', "'", 'x {}') });
  fc.assert(
    fc.property(noise, (text) => {
      expect(parseFlavors([wrapFlavors(`// ${text}\ndev { x = "${text}" }`)])).toEqual(['dev']);
    }),
    { seed: 1 },
  );
});

test('returns only valid names for malformed scripts', () => {
  const units = [
    'productFlavors',
    '{',
    '}',
    '(',
    ')',
    '"',
    "'",
    '${',
    '/*',
    '*/',
    '\n',
    ' ',
    'create',
    'a',
    '\\',
    '=',
  ];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...units), maxLength: 60, size: 'max' }), (script) =>
      parseFlavors([script]).every((name) => /^[A-Za-z][\w-]*$/.test(name)),
    ),
    { seed: 1, numRuns: 500 },
  );
});
