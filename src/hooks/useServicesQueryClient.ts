import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { AppEvents, DataScope } from '@/services/core/AppEvents';

/** A query client that refetches a scope's queries whenever a service reports a change in it. */
export function useServicesQueryClient(events: AppEvents): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          // Almost every read is local, so being offline must not pause it, and a failure is not transient.
          queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
          mutations: { networkMode: 'always' },
        },
      }),
  );

  useEffect(() => {
    async function refetchScope(scope: DataScope) {
      // Invalidation alone would reuse a first fetch that began before the change.
      await queryClient.cancelQueries({ queryKey: [scope], type: 'active' });
      await queryClient.invalidateQueries({ queryKey: [scope] });
    }
    const subscriptions = [
      events.subscribe('dataChanged', ({ scope }) => refetchScope(scope)),
      events.subscribe('filesChanged', () => refetchScope('files')),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [events, queryClient]);

  return queryClient;
}
