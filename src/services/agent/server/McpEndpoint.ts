import type { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import {
  ErrorCode,
  isInitializeRequest,
  type JSONRPCMessage,
  JSONRPCMessageSchema,
  SUPPORTED_PROTOCOL_VERSIONS,
} from '@modelcontextprotocol/sdk/types.js';

import { getErrorText } from '../../core/AppError';
import { MCP_PATH } from '../clientConfiguration';
import { createErrorResponse, type HttpRequest, type HttpResponse } from './httpMessages';
import { SessionTransport } from './SessionTransport';

const MAX_SESSION_COUNT = 8;
const MAX_CLIENT_NAME_LENGTH = 40;
/** Few clients end their session, so one that has been silent this long no longer counts as connected. */
const CLIENT_IDLE_TIMEOUT_MS = 15 * 60_000;

interface Session {
  id: string;
  clientName: string;
  transport: SessionTransport;
}

interface EndpointOptions {
  createMcpServer: () => McpServer;
  createSessionId: () => string;
  /** The name of the client that was active last, or null when none is. */
  onClientChange: (clientName: string | null) => void;
}

/** The Streamable HTTP endpoint: sessions, and one JSON-RPC message per POST. */
export class McpEndpoint {
  /** Least recently used first. */
  private sessions: Session[] = [];
  private clientName: string | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: EndpointOptions) {}

  async handleRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
    const refusal = checkRequest(request);
    if (refusal) return refusal;
    if (request.method === 'DELETE') return this.withSession(request, (session) => this.endSession(session));

    const parsed = parseMessage(request.body);
    if ('status' in parsed) return parsed;
    const deliver = (session: Session) => this.deliverMessage(session, parsed.message, signal);
    return isInitializeRequest(parsed.message)
      ? deliver(await this.startSession(parsed.message.params.clientInfo.name))
      : this.withSession(request, deliver);
  }

  /** Cancels every request in progress. */
  async endAllSessions(): Promise<void> {
    await Promise.all(this.sessions.map((session) => this.endSession(session)));
  }

  private async withSession(request: HttpRequest, task: (session: Session) => Promise<HttpResponse>) {
    const sessionId = request.headers.get('mcp-session-id');
    if (sessionId === undefined) {
      return createErrorResponse(400, 'The Mcp-Session-Id header is missing. Send initialize first.');
    }
    const session = this.sessions.find(({ id }) => id === sessionId);
    return session
      ? task(session)
      : createErrorResponse(404, 'The session has ended. Send initialize again.');
  }

  private async startSession(clientName: string): Promise<Session> {
    const session = {
      id: this.options.createSessionId(),
      clientName: clientName.slice(0, MAX_CLIENT_NAME_LENGTH),
      transport: new SessionTransport(),
    };
    const oldestSession = this.sessions.find(({ transport }) => !transport.isBusy());
    if (oldestSession && this.sessions.length >= MAX_SESSION_COUNT) await this.endSession(oldestSession);
    await this.options.createMcpServer().connect(session.transport);
    return session;
  }

  private async deliverMessage(session: Session, message: JSONRPCMessage, signal: AbortSignal) {
    this.setSessions([...this.sessions.filter((other) => other !== session), session]);
    if (!('method' in message && 'id' in message)) {
      session.transport.receiveNotification(message);
      return { status: 202 } satisfies HttpResponse;
    }
    const json = await session.transport.receiveRequest(message, signal);
    return { status: 200, headers: { 'Mcp-Session-Id': session.id }, json } satisfies HttpResponse;
  }

  private async endSession(session: Session): Promise<HttpResponse> {
    this.setSessions(this.sessions.filter((other) => other !== session));
    await session.transport.close();
    return { status: 200 };
  }

  private setSessions(sessions: Session[]): void {
    this.sessions = sessions;
    this.setClientName(sessions.at(-1)?.clientName ?? null);
    clearTimeout(this.idleTimer);
    if (sessions.length > 0)
      this.idleTimer = setTimeout(() => this.setClientName(null), CLIENT_IDLE_TIMEOUT_MS);
  }

  private setClientName(clientName: string | null): void {
    if (clientName === this.clientName) return;
    this.clientName = clientName;
    this.options.onClientChange(clientName);
  }
}

function checkRequest({ method, path, headers }: HttpRequest): HttpResponse | null {
  if (path !== MCP_PATH) return createErrorResponse(404, `The MCP endpoint is ${MCP_PATH}.`);
  if (method !== 'POST' && method !== 'DELETE') {
    return {
      ...createErrorResponse(405, 'This server opens no event stream.'),
      headers: { Allow: 'POST, DELETE' },
    };
  }
  if (method === 'POST' && !headers.get('content-type')?.toLowerCase().startsWith('application/json')) {
    return createErrorResponse(415, 'Content-Type must be application/json.');
  }
  // A client's initialize request may name a newer version, which the response then negotiates down.
  const version = headers.has('mcp-session-id') ? headers.get('mcp-protocol-version') : undefined;
  if (version !== undefined && !SUPPORTED_PROTOCOL_VERSIONS.includes(version)) {
    return createErrorResponse(
      400,
      `MCP-Protocol-Version must be one of ${SUPPORTED_PROTOCOL_VERSIONS.join(', ')}.`,
    );
  }
  return null;
}

function parseMessage(body: string): { message: JSONRPCMessage } | HttpResponse {
  try {
    const { data: message } = JSONRPCMessageSchema.safeParse(JSON.parse(body));
    if (message) return { message };
    return createErrorResponse(400, 'The body must be one JSON-RPC message.', ErrorCode.InvalidRequest);
  } catch (error) {
    return createErrorResponse(400, `The body is not JSON: ${getErrorText(error)}`, ErrorCode.ParseError);
  }
}
