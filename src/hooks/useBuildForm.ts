import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { BuildCheck } from '@/services/build/BuildChecker';
import type { BuildOptions } from '@/services/build/BuildOptions';
import type { Project } from '@/services/projects/Project';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const FORM_QUERY_KEYS = [
  ['buildForm'],
  ['builds', 'checks'],
  ['signingKeys', 'buildCheck'],
  ['files', 'buildCheck'],
];

/** The remembered options and what the form offers. Both are read again whenever the form returns to view. */
export function useBuildForm(project: Project) {
  const { builds } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['buildForm', project.id];
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const [options, choices] = await Promise.all([
        builds.options.getOptions(project),
        builds.getFormChoices(project),
      ]);
      return { options, choices };
    },
    gcTime: 0,
  });

  const reload = useCallback(
    () =>
      Promise.all(
        FORM_QUERY_KEYS.map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
        ),
      ),
    [queryClient],
  );
  useFocusEffect(useCallback(() => void reload(), [reload]));

  async function saveChanges(changes: Partial<BuildOptions>): Promise<void> {
    const form = queryClient.setQueryData<typeof query.data>(
      queryKey,
      (current) => current && { ...current, options: { ...current.options, ...changes } },
    );
    if (form) await builds.options.saveOptions(project, form.options);
  }

  return { query, saveChanges, reload };
}

export function useHeapRange() {
  const { builds } = useServices();
  return useQuery({ queryKey: ['buildHeapRange'], queryFn: () => builds.getHeapRange() }).data;
}

const SEVERITY_ORDER: BuildCheck['severity'][] = ['blocking', 'warning', 'passed'];

/** "Before you build", most severe first. */
export function useBuildChecks(project: Project, options: BuildOptions) {
  const { checker } = useServices().builds;
  const isOnline = useIsOnline();
  const { mode, signingKeyId } = options;
  const queries = [
    useQuery({
      // A key's check depends on the mode only when there is no key, and keytool takes a second to start.
      queryKey: ['signingKeys', 'buildCheck', signingKeyId ?? mode],
      queryFn: () => checker.checkKey({ mode, signingKeyId }),
      gcTime: 0,
    }),
    useQuery({
      queryKey: ['builds', 'checks', project.id, options, isOnline],
      queryFn: () => checker.checkProject(project, options),
      placeholderData: keepPreviousData,
      gcTime: 0,
    }),
    useQuery({
      queryKey: ['files', 'buildCheck', project.id],
      queryFn: ({ signal }) => checker.checkAnalysis(project, signal),
      gcTime: 0,
    }),
  ];
  const checks = queries.flatMap(({ data }) => data ?? []);
  return {
    checks: SEVERITY_ORDER.flatMap((severity) => checks.filter((check) => check.severity === severity)),
    isChecking: queries.some(({ isPending }) => isPending),
    error: queries.find(({ isError }) => isError)?.error ?? null,
  };
}
