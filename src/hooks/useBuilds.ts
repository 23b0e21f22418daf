import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { BuildFilter } from '@/services/build/BuildHistory';
import type { BuildJob } from '@/services/build/BuildJob';
import type { BuildRecord } from '@/services/build/BuildRecord';

import { useServices } from './useServices';

const PAGE_SIZE = 30;

export function useBuild(buildId: string) {
  const { history } = useServices().builds;
  return useQuery({ queryKey: ['builds', 'record', buildId], queryFn: () => history.findBuild(buildId) });
}

export function useLatestBuild(filter: BuildFilter) {
  const { history } = useServices().builds;
  return useQuery({ queryKey: ['builds', 'latest', filter], queryFn: () => history.findLatestBuild(filter) });
}

/** The latest successful build of the same project, mode, format and flavor before `record`. */
export function usePreviousComparableBuild(record: BuildRecord) {
  const { history } = useServices().builds;
  return useQuery({
    queryKey: ['builds', 'comparable', record.id],
    queryFn: () => history.findComparableBuild(record, record.number),
  });
}

/** Loads a page at a time, so that opening the history takes as long with any number of builds. */
export function useBuildPages(filter: BuildFilter) {
  const { history } = useServices().builds;
  return useInfiniteQuery({
    queryKey: ['builds', 'pages', filter],
    queryFn: ({ pageParam }) => history.listBuilds({ ...filter, beforeNumber: pageParam }, PAGE_SIZE),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.number,
    placeholderData: keepPreviousData,
  });
}

export function useBuildTotals(filter: BuildFilter) {
  const { history } = useServices().builds;
  return useQuery({ queryKey: ['builds', 'totals', filter], queryFn: () => history.getTotals(filter) });
}

/** The running build first, then the queued ones. */
export function useBuildJobs(): BuildJob[] {
  return useStore(useServices().builds.store, ({ jobs }) => jobs);
}

/** The build's job if it had one when the component mounted. It stays, so nothing flashes while the record reloads. */
export function useBuildJob(buildId: string): BuildJob | undefined {
  const { builds } = useServices();
  return useState(() => builds.findJob(buildId))[0];
}
