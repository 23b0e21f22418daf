import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { AgentConnection } from '@/services/agent/AgentService';

import { useServices } from './useServices';

/** Null while the server is off or serves another project. */
export function useAgentConnection(projectId: string): AgentConnection | null {
  const { agent } = useServices();
  return useStore(agent.store, ({ connection }) =>
    connection?.project.id === projectId ? connection : null,
  );
}

export function useAgentSettings(projectId: string) {
  const { agent } = useServices();
  return useQuery({ queryKey: ['agent', projectId], queryFn: () => agent.settings.getSettings(projectId) });
}
