import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';

import type { ConnectionSettings } from '../AgentSettings';
import type { AgentDependencies } from '../tools/AgentTool';
import { analysisTools } from '../tools/analysisTools';
import { commandTools } from '../tools/commandTools';
import { previewControlTools } from '../tools/previewControlTools';
import { previewInspectionTools } from '../tools/previewInspectionTools';
import { readingTools } from '../tools/readingTools';
import { ToolRunner, type ToolRunnerOptions } from '../tools/ToolRunner';
import { writingTools } from '../tools/writingTools';
import { findAccessViolation } from './findAccessViolation';
import { createErrorResponse, formatStatus, type HttpResponse, type RequestHead } from './httpMessages';
import { McpEndpoint } from './McpEndpoint';
import { startHttpServer } from './startHttpServer';

const TOOLS = [
  ...readingTools,
  ...analysisTools,
  ...previewControlTools,
  ...previewInspectionTools,
  ...commandTools,
  ...writingTools,
];

interface AgentServerOptions extends ConnectionSettings, ToolRunnerOptions {
  onClientChange: (clientName: string | null) => void;
}

export interface AgentServer {
  port: number;
  /** Also drops every client and cancels its requests. */
  replaceToken: (token: string) => Promise<void>;
  /** Resolves once the agent's commands have ended. */
  close: () => Promise<void>;
}

/** Serves one project over MCP Streamable HTTP on the loopback address. */
export async function startAgentServer(
  dependencies: AgentDependencies,
  options: AgentServerOptions,
): Promise<AgentServer> {
  const { loopbackSockets, random, config } = dependencies.platform;
  const { project, port, activityLog } = options;
  let { token } = options;
  const toolRunner = new ToolRunner(dependencies, options);
  const endpoint = new McpEndpoint({
    createMcpServer: () => createMcpServer(toolRunner, project.name, config.appVersion),
    createSessionId: () => random.createUuid(),
    onClientChange: options.onClientChange,
  });

  function checkHead(head: RequestHead): HttpResponse | null {
    const violation = findAccessViolation(head, { port, token });
    if (!violation) return null;
    const { status, reason } = violation;
    activityLog.recordRefusedRequest(project.id, formatStatus(status), reason);
    return {
      ...createErrorResponse(status, reason),
      headers: status === 401 ? { 'WWW-Authenticate': 'Bearer' } : {},
    };
  }

  const httpServer = await startHttpServer(loopbackSockets, port, {
    checkHead,
    handleRequest: (request, signal) => endpoint.handleRequest(request, signal),
  });
  return {
    port: httpServer.port,
    replaceToken: async (newToken) => {
      token = newToken;
      httpServer.dropConnections();
      await endpoint.endAllSessions();
    },
    close: async () => {
      await Promise.all([httpServer.close(), endpoint.endAllSessions()]);
      await toolRunner.dispose();
    },
  };
}

function createMcpServer(toolRunner: ToolRunner, projectName: string, version: string): McpServer {
  const instructions =
    `These tools act on the Flutter project ${JSON.stringify(projectName)} in Pipit, an IDE on this device. ` +
    'Its files are private to Pipit, so reach them only through these tools, with paths relative to the project root. ' +
    'Saving a Dart file hot reloads a running preview. Changes need the "Allow changes" switch in Pipit.';
  const server = new McpServer({ name: 'pipit', version }, { instructions });
  for (const tool of TOOLS) {
    const { name, description, inputSchema, isReadOnly = false } = tool;
    server.registerTool(
      name,
      { description, inputSchema, annotations: { readOnlyHint: isReadOnly } },
      (input, extra) => toolRunner.runTool(tool, input, extra.signal),
    );
  }
  return server;
}
