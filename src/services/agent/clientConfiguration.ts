import type { ConnectionSettings } from './AgentSettings';

export const MCP_PATH = '/mcp';
export const CLIENT_FORMATS = ['json', 'toml', 'command'] as const;

export type ClientFormat = (typeof CLIENT_FORMATS)[number];

export function getServerUrl(port: number): string {
  return `http://127.0.0.1:${port}${MCP_PATH}`;
}

/** An `mcpServers` entry, a table for Codex's config.toml, or Claude Code's `mcp add` command. */
export function formatClientConfiguration(format: ClientFormat, { port, token }: ConnectionSettings): string {
  const url = getServerUrl(port);
  const authorization = `Bearer ${token}`;
  switch (format) {
    case 'json': {
      const pipit = { type: 'http', url, headers: { Authorization: authorization } };
      return JSON.stringify({ mcpServers: { pipit } }, null, 2);
    }
    case 'toml':
      return `[mcp_servers.pipit]\nurl = "${url}"\nhttp_headers = { Authorization = "${authorization}" }`;
    case 'command':
      return `claude mcp add --transport http pipit ${url} --header "Authorization: ${authorization}"`;
  }
}
