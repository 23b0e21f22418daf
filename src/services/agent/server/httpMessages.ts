import { Buffer } from 'buffer';

const STATUS_TEXTS = {
  200: 'OK',
  202: 'Accepted',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  413: 'Content Too Large',
  415: 'Unsupported Media Type',
  500: 'Internal Server Error',
};
/** JSON-RPC leaves this range to the server. */
const SERVER_ERROR_CODE = -32_000;

export interface RequestHead {
  method: string;
  path: string;
  /** Keyed by lowercase name. The values of a repeated header are joined with commas. */
  headers: Map<string, string>;
}

export interface HttpRequest extends RequestHead {
  body: string;
}

export interface HttpResponse {
  status: keyof typeof STATUS_TEXTS;
  headers?: Record<string, string>;
  json?: unknown;
}

export interface HttpHandler {
  /** A response that refuses the request before its body is read, or null to go on. */
  checkHead: (head: RequestHead) => HttpResponse | null;
  /** `signal` aborts when the client closes the connection. */
  handleRequest: (request: HttpRequest, signal: AbortSignal) => Promise<HttpResponse>;
}

/** The body is a JSON-RPC error, whose message MCP clients show. */
export function createErrorResponse(
  status: HttpResponse['status'],
  message: string,
  code = SERVER_ERROR_CODE,
): HttpResponse {
  return { status, json: { jsonrpc: '2.0', id: null, error: { code, message } } };
}

export function formatStatus(status: HttpResponse['status']): string {
  return `${status} ${STATUS_TEXTS[status]}`;
}

/** `rawHeaders` alternates names and values. */
export function collectHeaders(rawHeaders: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < rawHeaders.length; index += 2) {
    const [rawName = '', value = ''] = rawHeaders.slice(index, index + 2);
    const name = rawName.toLowerCase();
    headers.set(name, headers.has(name) ? `${headers.get(name) ?? ''}, ${value}` : value);
  }
  return headers;
}

export function serializeResponse({ status, headers, json }: HttpResponse, isKeptAlive: boolean): Uint8Array {
  const body = Buffer.from(json === undefined ? '' : JSON.stringify(json));
  const headerLines = Object.entries({
    ...headers,
    ...(json === undefined ? {} : { 'Content-Type': 'application/json' }),
    'Content-Length': String(body.length),
    Connection: isKeptAlive ? 'keep-alive' : 'close',
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.concat([
    Buffer.from(`HTTP/1.1 ${formatStatus(status)}\r\n${headerLines.join('')}\r\n`),
    body,
  ]);
}
