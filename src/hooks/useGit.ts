import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { GitChanges } from '@/services/git/GitChanges';
import type { DiffSource } from '@/services/git/GitDiffs';
import { COMMIT_PAGE_SIZE } from '@/services/git/GitHistory';
import type { FileChange } from '@/services/git/parseGitStatus';
import type { Project } from '@/services/projects/Project';

import { useServices } from './useServices';

function createStatusQuery(changes: GitChanges, project: Project) {
  return queryOptions({
    queryKey: ['git', project.id, 'status'],
    queryFn: () => changes.getStatus(project),
    // Comparing thousands of entries with the previous ones costs more than rendering the visible rows.
    structuralSharing: false,
  });
}

export function useGitStatus(project: Project) {
  return useQuery(createStatusQuery(useServices().git.changes, project));
}

/** For a control that opens the Git screen, so that git runs while the screen mounts. */
export function usePrefetchGitStatus(project: Project): () => void {
  const { changes } = useServices().git;
  const queryClient = useQueryClient();
  // The screen shows a failure, through `useGitStatus`.
  return () => void Promise.allSettled([queryClient.query(createStatusQuery(changes, project))]);
}

/** Line counts by path. They take longer than the status, so the list does not wait for them. */
export function useLineStats(project: Project) {
  const { changes, diffs } = useServices().git;
  return useQuery({
    queryKey: ['git', project.id, 'lineStats'],
    queryFn: async () => {
      const status = await changes.getStatus(project);
      const [staged, unstaged] = await Promise.all([
        diffs.getLineStats(project, 'staged', status?.staged ?? []),
        diffs.getLineStats(project, 'unstaged', status?.unstaged ?? []),
      ]);
      return { staged, unstaged };
    },
  });
}

export function useFileDiff(project: Project, source: DiffSource, file: FileChange) {
  const { diffs } = useServices().git;
  return useQuery({
    queryKey: ['git', project.id, 'diff', source, file],
    queryFn: () => diffs.getFileDiff(project, source, file),
    structuralSharing: false,
    // A diff can take megabytes, and a cached one would show stale lines for a moment.
    gcTime: 0,
  });
}

export function useCommits(project: Project) {
  const { history } = useServices().git;
  return useInfiniteQuery({
    queryKey: ['git', project.id, 'commits'],
    queryFn: ({ pageParam }) => history.listCommits(project, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === COMMIT_PAGE_SIZE ? pages.length : undefined),
    select: ({ pages }) => pages.flat(),
    // Otherwise, reopening the history would reload every page that was ever scrolled to.
    gcTime: 0,
  });
}

export function useCommitDetails(project: Project, commitHash: string) {
  const { history, diffs } = useServices().git;
  return useQuery({
    queryKey: ['git', project.id, 'commit', commitHash],
    queryFn: async () => {
      const commit = await history.getCommit(project, commitHash);
      return { commit, files: await diffs.listFiles(project, { commitHash }) };
    },
  });
}

export function useCommitMessageDraft(project: Project) {
  const { changes } = useServices().git;
  return useQuery({
    queryKey: ['git', project.id, 'messageDraft'],
    queryFn: () => changes.getMessageDraft(project),
    gcTime: 0,
  });
}

export function useBranches(project: Project) {
  const { branches } = useServices().git;
  return useQuery({
    queryKey: ['git', project.id, 'branches'],
    queryFn: () => branches.listBranches(project),
  });
}

export function useRemotes(project: Project) {
  const { remotes } = useServices().git;
  return useQuery({ queryKey: ['git', project.id, 'remotes'], queryFn: () => remotes.listRemotes(project) });
}

/** `transferKey` is a project's id or `CLONE_TRANSFER_KEY`. */
export function useTransfer(transferKey: string) {
  return useStore(useServices().git.transfers.store, (transfers) => transfers[transferKey]);
}
