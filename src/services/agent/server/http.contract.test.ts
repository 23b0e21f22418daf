import { isProcessRunning } from '@dev/testing/isProcessRunning';
import { waitUntil } from '@dev/testing/waitUntil';

import { createAgentFixture, createSlowCommandFixture, openSocket } from '../__fixtures__/createAgentFixture';
import type { ConnectionSettings } from '../AgentSettings';
import { MAX_BODY_BYTES } from './HttpConnection';
import { MAX_CONNECTION_COUNT } from './startHttpServer';

const INITIALIZE_BODY = JSON.stringify({
  jsonrpc: '2.0',
  id: 1,
  method: 'initialize',
  params: { protocolVersion: '2025-06-18', capabilities: {}, clientInfo: { name: '日本語', version: '1' } },
});

interface RequestChanges {
  requestLine?: string;
  /** A null value leaves the header out. */
  headers?: Record<string, string | null>;
  body?: string;
}

/** A valid initialize request, apart from `changes`. */
function formatRequest({ port, token }: ConnectionSettings, changes: RequestChanges = {}): string {
  const { requestLine = 'POST /mcp HTTP/1.1', body = INITIALIZE_BODY } = changes;
  const headers: Record<string, string | null> = {
    Host: `127.0.0.1:${port}`,
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    'Content-Length': String(Buffer.byteLength(body)),
    ...changes.headers,
  };
  const headerLines = Object.entries(headers).flatMap(([name, value]) =>
    value === null ? [] : `${name}: ${value}`,
  );
  return [requestLine, ...headerLines, '', body].join('\r\n');
}

async function sendRequest(settings: ConnectionSettings, changes?: RequestChanges): Promise<number> {
  const { socket, readStatus } = await openSocket(settings.port);
  socket.write(formatRequest(settings, changes));
  return readStatus();
}

const CHUNKED_HEADERS = { 'Content-Length': null, 'Transfer-Encoding': 'chunked' };
const formatChunkedBody = (body: string) => `${Buffer.byteLength(body).toString(16)}\r\n${body}\r\n0\r\n\r\n`;

test.each<[number, string, RequestChanges]>([
  [401, 'a missing token', { headers: { Authorization: null } }],
  [401, 'a wrong token', { headers: { Authorization: `Bearer ${'0'.repeat(64)}` } }],
  [401, 'an empty token', { headers: { Authorization: 'Bearer ' } }],
  [
    401,
    'a missing token on another path',
    { requestLine: 'GET / HTTP/1.1', headers: { Authorization: null } },
  ],
  [403, 'a foreign Host', { headers: { Host: 'other.example.test' } }],
  [403, 'a missing Host', { headers: { Host: null } }],
  [403, 'a foreign Origin', { headers: { Origin: 'https://other.example.test' } }],
  [403, 'an opaque Origin', { headers: { Origin: 'null' } }],
  [400, 'a malformed request line', { requestLine: 'hello' }],
  [400, 'a negative Content-Length', { headers: { 'Content-Length': '-1' } }],
  [400, 'oversized headers', { headers: { Cookie: 'x'.repeat(200_000) } }],
  [400, 'a body that is not JSON', { body: '{"jsonrpc":' }],
  [400, 'a body that is not a JSON-RPC message', { body: '[]' }],
  [400, 'a request without a session', { body: '{"jsonrpc":"2.0","id":1,"method":"ping"}' }],
  [
    404,
    'an unknown session',
    { headers: { 'Mcp-Session-Id': 'x' }, body: '{"jsonrpc":"2.0","id":1,"method":"ping"}' },
  ],
  [404, 'another path', { requestLine: 'POST /other HTTP/1.1' }],
  [405, 'an event stream', { requestLine: 'GET /mcp HTTP/1.1' }],
  [408, 'a body that never arrives', { headers: { 'Content-Length': '1000' } }],
  [413, 'an oversized Content-Length', { headers: { 'Content-Length': String(MAX_BODY_BYTES + 1) } }],
  [
    413,
    'an oversized chunked body',
    { headers: CHUNKED_HEADERS, body: formatChunkedBody('x'.repeat(MAX_BODY_BYTES + 1)) },
  ],
  [415, 'a form', { headers: { 'Content-Type': 'text/plain' } }],
])('answers %i to %s and keeps working', async (expectedStatus, _name, changes) => {
  const fixture = await createAgentFixture();

  expect(await sendRequest(fixture, changes)).toBe(expectedStatus);
  expect((await fixture.callTool('read_file', { path: 'README.md' })).text).toBe('Hello\n');
});

test('answers 401 to a token with extra characters', async () => {
  const { port, token } = await createAgentFixture();

  expect(await sendRequest({ port, token: `${token}0` })).toBe(401);
});

test('logs repeated refusals once', async () => {
  const { port, listActivity } = await createAgentFixture();

  await sendRequest({ port, token: 'first' });
  await sendRequest({ port, token: 'second' });

  expect(listActivity()).toMatchObject([{ title: '401 Unauthorized', status: 'refused' }]);
});

test('accepts a chunked body', async () => {
  const fixture = await createAgentFixture();

  expect(
    await sendRequest(fixture, { headers: CHUNKED_HEADERS, body: formatChunkedBody(INITIALIZE_BODY) }),
  ).toBe(200);
});

test('decodes a request that arrives byte by byte', async () => {
  const fixture = await createAgentFixture();
  const { socket } = await openSocket(fixture.port);
  socket.setNoDelay();

  for (const byte of Buffer.from(formatRequest(fixture))) {
    await new Promise((resolve) => socket.write(Uint8Array.of(byte), () => setImmediate(resolve)));
  }

  await waitUntil(() => fixture.agent.store.getState().connection?.clientName !== 'test-agent');
  expect(fixture.agent.store.getState().connection?.clientName).toBe('日本語');
});

test('serves a client while silent sockets fill the connection limit', async () => {
  const fixture = await createAgentFixture();
  for (let index = 0; index <= MAX_CONNECTION_COUNT; index++) await openSocket(fixture.port);

  expect(await sendRequest(fixture)).toBe(200);
});

test('ends the command of an abandoned request', async () => {
  const { client, startCommand, listActivity } = await createSlowCommandFixture();
  const { hookPid } = await startCommand();

  await client.close();
  await waitUntil(() => !isProcessRunning(hookPid));

  expect(listActivity()[0]?.status).toBe('cancelled');
});
