import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '@/hooks/useFormatters';
import type { BuildJob } from '@/services/build/BuildJob';

const TICK_INTERVAL_MS = 500;
const ESTIMATE_STEP_MS = 5000;
const MIN_REMAINING_MS = 10_000;
const MAX_PROGRESS = 0.97;

/** The time since `startedAtMs`, updated while the component is mounted. 0 for null. */
export function useElapsedMs(startedAtMs: number | null): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, nowMs - (startedAtMs ?? nowMs));
}

/** Without a comparable build there is no estimate, so `progress` and `estimateLabel` are null. */
export function useBuildClock(job: BuildJob) {
  const { t } = useTranslation('build');
  const { formatDuration } = useFormatters();
  const estimatedMs = useStore(job.store, (state) => state.estimatedMs);
  const elapsedMs = useElapsedMs(useStore(job.store, (state) => state.startedAtMs));
  if (estimatedMs === null) return { elapsedMs, progress: null, estimateLabel: null };

  const remainingMs = Math.ceil((estimatedMs - elapsedMs) / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS;
  const duration = formatDuration(Math.max(MIN_REMAINING_MS, remainingMs));
  return {
    elapsedMs,
    progress: Math.min(MAX_PROGRESS, elapsedMs / estimatedMs),
    estimateLabel: remainingMs < 0 ? t('running.overdue') : t('running.remaining', { duration }),
  };
}
