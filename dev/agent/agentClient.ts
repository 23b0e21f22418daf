import { createServer } from 'node:http';

import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';

import type { Services } from '@/createServices';
import type { ConnectionSettings } from '@/services/agent/AgentSettings';
import { getServerUrl } from '@/services/agent/clientConfiguration';

import { listenOnLoopback } from '../host/listenOnLoopback';

export type AgentClient = Awaited<ReturnType<typeof connectAgentClient>>;

/** Listens on a free port, as another app would. */
export async function occupyPort() {
  const { url, close } = await listenOnLoopback(createServer());
  return { port: Number(new URL(url).port), close };
}

/** Moves a project off the default port, which tests that run side by side would share. */
export async function assignFreePort({ agent }: Services, projectId: string): Promise<ConnectionSettings> {
  const { port, close } = await occupyPort();
  await close();
  await agent.settings.setPort(projectId, port);
  return agent.settings.getSettings(projectId);
}

/** The official MCP client, connected to Pipit's server. */
export async function connectAgentClient({ port, token }: ConnectionSettings, name = 'test-agent') {
  const client = new Client({ name, version: '1.0.0' });
  const transport = new StreamableHTTPClientTransport(new URL(getServerUrl(port)), {
    requestInit: { headers: { Authorization: `Bearer ${token}` } },
  });
  await client.connect(transport);

  async function callTool(toolName: string, input: Record<string, unknown> = {}, signal?: AbortSignal) {
    const result = await client.callTool({ name: toolName, arguments: input }, undefined, { signal });
    const { content, isError = false } = result as CallToolResult;
    return {
      content,
      isError,
      text: content.map((part) => (part.type === 'text' ? part.text : '')).join(''),
    };
  }
  return { client, transport, callTool };
}
