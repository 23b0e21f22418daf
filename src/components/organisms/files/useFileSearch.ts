import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { filterPathsByName } from '@/services/projects/fileNames';
import type { Project } from '@/services/projects/Project';
import type { TextMatch } from '@/services/projects/ProjectSearch';

export type SearchScope = 'names' | 'text';
export type SearchResult = Pick<TextMatch, 'relativePath'> & Partial<TextMatch>;

export const MAX_RESULT_COUNT = 500;

export function useFileSearch(project: Project, scope: SearchScope, searchText: string) {
  const { search } = useServices();
  const nameQuery = useQuery({
    queryKey: ['files', 'paths', project.rootDirectory],
    queryFn: () => search.listSourceFiles(project),
    select: (paths): SearchResult[] =>
      filterPathsByName(paths, searchText)
        .slice(0, MAX_RESULT_COUNT)
        .map((relativePath) => ({ relativePath })),
    enabled: scope === 'names',
  });
  const textQuery = useQuery({
    queryKey: ['files', 'text', project.rootDirectory, searchText],
    // The next keystroke aborts this search through `signal`.
    queryFn: ({ signal }): Promise<SearchResult[]> =>
      search.searchText(project, searchText, { maxMatchCount: MAX_RESULT_COUNT, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled: scope === 'text',
  });
  return scope === 'names' ? nameQuery : textQuery;
}
