import { PreviewError } from './PreviewError';
import { reloadApp } from './reloadApp';

const COMPILER_OUTPUT =
  "lib/main.dart:10:22: Error: Undefined name 'missingName'.\nText(missingName);\n     ^^^";
const COMPILE_ERROR = { kind: 'compileError', compileErrors: [{ path: 'lib/main.dart', lineNumber: 10 }] };
const ADVICE = 'Try performing a hot restart instead.';

test.each([
  ['VM success', 0, 'Reloaded 1 of 22 libraries', '', { kind: 'reloaded' }],
  ['Web success', 0, '', 'Reloaded application in 229ms.', { kind: 'reloaded' }],
  ['a VM compile error', 1, 'DevFS synchronization failed', COMPILER_OUTPUT, COMPILE_ERROR],
  ['a Web compile error', 1, 'Failed to recompile application.', COMPILER_OUTPUT, COMPILE_ERROR],
  [
    'a VM rejection',
    1,
    `Reload rejected: Const class cannot remove fields.\n${ADVICE}`,
    '',
    { kind: 'rejected', reason: 'Const class cannot remove fields.' },
  ],
  [
    'a Web rejection',
    1,
    'Failed to recompile application.',
    `Hot reload rejected due to unsupported changes. ${ADVICE}`,
    { kind: 'rejected' },
  ],
  ['a missing isolate', 2, 'Isolate not found', '', { kind: 'failed', reason: 'Isolate not found' }],
  ['a barred reload', 1005, 'Reload is barred', '', { kind: 'failed', reason: 'Reload is barred' }],
  ['Web success without a page', 0, '', 'Recompile complete. No client connected.', { kind: 'noPage' }],
])('classifies %s', async (_name, code, message, output, expected) => {
  const client = { sendRequest: () => Promise.resolve({ code, message }), takeText: () => output };

  const { outcome } = await reloadApp(client, false);

  expect(outcome).toMatchObject(expected);
});

test('classifies a timeout as a failure', async () => {
  const error = new PreviewError('requestTimeout', 'app.restart exceeded timeoutMs=1');

  const { outcome } = await reloadApp(
    { sendRequest: () => Promise.reject(error), takeText: () => '' },
    false,
  );

  expect(outcome).toEqual({ kind: 'failed', reason: error.message });
});
