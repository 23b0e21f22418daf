import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useCredentials() {
  const { credentials } = useServices();
  return useQuery({ queryKey: ['credentials', 'list'], queryFn: () => credentials.listCredentials() });
}

export function useKnownHosts() {
  const { knownHosts } = useServices().credentials;
  return useQuery({ queryKey: ['credentials', 'knownHosts'], queryFn: () => knownHosts.listHosts() });
}
