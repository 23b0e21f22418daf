import type { Project } from '@/services/projects/Project';

import { useProjects } from './useProjects';

/** The projects whose builds use the signing key by default. */
export function useLinkedProjects(keyId: string): Project[] {
  return useProjects().data?.filter(({ signingKeyId }) => signingKeyId === keyId) ?? [];
}
