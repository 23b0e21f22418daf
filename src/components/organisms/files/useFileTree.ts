import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { dirname, join } from 'pathe';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import type { ProjectFiles } from '@/services/projects/ProjectFiles';

export interface TreeNode {
  path: string;
  name: string;
  depth: number;
  isDirectory: boolean;
  isExpanded: boolean;
}

/** The visible rows of the tree. Only expanded directories are read. */
export function useFileTree(project: Project) {
  const { projectFiles } = useServices();
  const listAncestry = (path: string): string[] =>
    path.length > project.rootDirectory.length ? [path, ...listAncestry(dirname(path))] : [];
  const [expandedPaths, setExpandedPaths] = useState(() => listAncestry(join(project.appDirectory, 'lib')));

  const query = useQuery({
    queryKey: ['files', 'tree', project.rootDirectory, expandedPaths],
    queryFn: () => listNodes(projectFiles, project.rootDirectory, new Set(expandedPaths), 0),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    query,
    toggleDirectory: (path: string) =>
      setExpandedPaths((paths) =>
        paths.includes(path) ? paths.filter((other) => other !== path) : [...paths, path],
      ),
    revealPath: (path: string) =>
      setExpandedPaths((paths) => [...new Set([...paths, ...listAncestry(dirname(path))])]),
  };
}

async function listNodes(
  projectFiles: ProjectFiles,
  directory: string,
  expandedPaths: Set<string>,
  depth: number,
): Promise<TreeNode[]> {
  let nodes: TreeNode[] = [];
  for (const { kind, name } of await projectFiles.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    const isDirectory = kind === 'directory';
    const isExpanded = isDirectory && expandedPaths.has(path);
    nodes.push({ path, name, depth, isDirectory, isExpanded });
    if (isExpanded) nodes = nodes.concat(await listNodes(projectFiles, path, expandedPaths, depth + 1));
  }
  return nodes;
}
