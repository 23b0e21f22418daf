import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import type { TokenInput } from '@/services/credentials/credentialInputs';

import { listenOnLoopback } from '../host/listenOnLoopback';
import { FIXTURE_ENVIRONMENT, runGit, runProgram } from './runProgram';

const KEYSTORE_PASSWORD = 'fixture';
const WRITER = { username: 'test-writer', token: 'test-token-read-write' };
const READER = { username: 'test-reader', token: 'test-token-read-only' };

export interface HttpsGitServer {
  /** `127.0.0.1:<port>` */
  host: string;
  /** What `credentials.addToken` takes. */
  writerCredential: TokenInput;
  readerCredential: TokenInput;
  /** The `username:password` of every request that carried one. */
  receivedLogins: string[];
  getRepositoryPath: (name: string) => string;
  /** A name that starts with `public` needs no token to read; one that starts with `stalled` never responds. */
  getRepositoryUrl: (name: string) => string;
  /** Makes the Git of a simulated device accept this server's self-signed certificate. */
  installCertificate: (homeDirectory: string) => Promise<void>;
  close: () => Promise<void>;
}

/** The real `git http-backend` behind TLS and Basic authentication on 127.0.0.1. */
export async function startHttpsGitServer(): Promise<HttpsGitServer> {
  const directory = await mkdtemp(join(tmpdir(), 'pipit-https-'));
  const { pfx, certificatePath } = await createCertificate(directory);
  const receivedLogins: string[] = [];
  const server = createServer({ pfx, passphrase: KEYSTORE_PASSWORD }, (request, response) => {
    const login = Buffer.from(request.headers.authorization?.split(' ')[1] ?? '', 'base64').toString();
    if (login !== '') receivedLogins.push(login);
    if (request.url?.startsWith('/stalled')) return;
    const refusalStatus = getRefusalStatus(request.url ?? '', login);
    if (refusalStatus) response.writeHead(refusalStatus, { 'WWW-Authenticate': 'Basic realm="Git"' }).end();
    else runBackend(directory, request, response).catch(() => response.destroy());
  });
  const listener = await listenOnLoopback(server);
  const { host } = new URL(listener.url);

  return {
    host,
    writerCredential: { host, ...WRITER },
    readerCredential: { host, ...READER },
    receivedLogins,
    getRepositoryPath: (name) => join(directory, name),
    getRepositoryUrl: (name) => `https://${host}/${name}`,
    installCertificate: async (homeDirectory) => {
      const configPath = join(homeDirectory, '.gitconfig');
      await runGit(
        directory,
        'config',
        '--file',
        configPath,
        `http.https://${host}.sslCAInfo`,
        certificatePath,
      );
    },
    close: async () => {
      await listener.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

async function createCertificate(directory: string) {
  const storeArgs = ['-keystore', 'server.p12', '-storepass', KEYSTORE_PASSWORD, '-alias', 'server'];
  const subjectArgs = ['-dname', 'CN=127.0.0.1', '-ext', 'san=ip:127.0.0.1'];
  await runProgram('keytool', ['-genkeypair', '-keyalg', 'EC', ...subjectArgs, ...storeArgs], directory);
  await runProgram('keytool', ['-exportcert', '-rfc', '-file', 'server.pem', ...storeArgs], directory);
  return {
    pfx: await readFile(join(directory, 'server.p12')),
    certificatePath: join(directory, 'server.pem'),
  };
}

function getRefusalStatus(url: string, login: string): 401 | 403 | null {
  const isPush = url.includes('git-receive-pack');
  if (login === `${WRITER.username}:${WRITER.token}`) return null;
  if (login === `${READER.username}:${READER.token}`) return isPush ? 403 : null;
  return url.startsWith('/public') && !isPush ? null : 401;
}

/** Runs `git http-backend` as a CGI program (RFC 3875). */
async function runBackend(directory: string, request: IncomingMessage, response: ServerResponse) {
  const { pathname, search } = new URL(request.url ?? '', 'https://127.0.0.1');
  const backend = spawn('git', ['http-backend'], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {
      ...FIXTURE_ENVIRONMENT,
      GIT_PROJECT_ROOT: directory,
      GIT_HTTP_EXPORT_ALL: '1',
      GIT_PROTOCOL: request.headers['git-protocol']?.toString(),
      REMOTE_USER: WRITER.username,
      REQUEST_METHOD: request.method,
      PATH_INFO: decodeURIComponent(pathname),
      QUERY_STRING: search.slice(1),
      CONTENT_TYPE: request.headers['content-type'],
      HTTP_CONTENT_ENCODING: request.headers['content-encoding'],
    },
  });
  request.pipe(backend.stdin).on('error', () => request.resume());
  const [output] = await Promise.all([buffer(backend.stdout), once(backend, 'close')]);

  const headerEndIndex = output.indexOf('\r\n\r\n');
  for (const line of output.subarray(0, headerEndIndex).toString().split('\r\n')) {
    const [name = '', value = ''] = line.split(': ');
    if (name === 'Status') response.statusCode = parseInt(value, 10);
    else response.setHeader(name, value);
  }
  response.end(output.subarray(headerEndIndex + 4));
}
