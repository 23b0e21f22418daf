import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { CachedPackage, PackageMeasurements } from '@/services/dependencies/PubCache';

import { useServices } from './useServices';

const PROGRESS_INTERVAL_MS = 300;

export function useCachedPackages() {
  const { cache } = useServices().packages;
  return useQuery({
    queryKey: ['packages', 'cache'],
    queryFn: () => cache.listPackages(),
    // Comparing thousands of uses with the previous result costs more than rendering the visible rows again.
    structuralSharing: false,
  });
}

/** The sizes and kinds that are known so far. The rest arrive in batches while the list is on screen. */
export function usePackageMeasurements(
  cachedPackages: CachedPackage[] | undefined,
  onError: (error: unknown) => void,
): PackageMeasurements {
  const { cache } = useServices().packages;
  const [measurements, setMeasurements] = useState<PackageMeasurements>(() => new Map());
  const onProgress = useThrottledCallback(setMeasurements, PROGRESS_INTERVAL_MS);

  useEffect(() => {
    if (!cachedPackages) return;
    const controller = new AbortController();
    cache
      .measurePackages(cachedPackages, { signal: controller.signal, onProgress })
      .then((allMeasurements) => {
        onProgress.cancel();
        setMeasurements(allMeasurements);
      }, onError);
    return () => controller.abort();
  }, [cache, cachedPackages, onProgress, onError]);

  return useDeferredValue(measurements);
}
