import { useQuery } from '@tanstack/react-query';

import type { Project } from '@/services/projects/Project';

import { useServices } from './useServices';

/** A screenshot never changes, so it is read once and outside the `annotations` scope. */
const SCREENSHOT_OPTIONS = { staleTime: Infinity, gcTime: 0 };

export function useAnnotations(projectId: string) {
  const { annotations } = useServices();
  return useQuery({
    queryKey: ['annotations', projectId],
    queryFn: () => annotations.listAnnotations(projectId),
  });
}

export function useOpenAnnotation(project: Project, annotationId: string) {
  const { annotations } = useServices();
  return useQuery({
    ...SCREENSHOT_OPTIONS,
    queryKey: ['openAnnotation', annotationId],
    queryFn: () => annotations.openAnnotation(project, annotationId),
  });
}

export function useScreenshotUri(project: Project, annotationId: string) {
  const { annotations } = useServices();
  return useQuery({
    ...SCREENSHOT_OPTIONS,
    queryKey: ['screenshotUri', annotationId],
    queryFn: () => annotations.readScreenshotUri(project, annotationId),
  });
}
