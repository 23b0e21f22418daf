import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useProjects() {
  const { projects } = useServices();
  return useQuery({ queryKey: ['projects'], queryFn: () => projects.listProjects() });
}
