import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const STALE_TIME_MS = 300_000;

/** A newer `query` aborts the request for the previous one. */
export function useRegistrySearch(query: string) {
  const { registry } = useServices().packages;
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['registry', 'search', query, isOnline],
    queryFn: ({ signal }) => registry.searchPackages(query, signal),
    staleTime: STALE_TIME_MS,
  });
}

export function useRegistryPackage(name: string) {
  const { registry } = useServices().packages;
  return useQuery({
    queryKey: ['registry', 'package', name],
    queryFn: ({ signal }) => registry.getPackage(name, signal),
    staleTime: STALE_TIME_MS,
  });
}
