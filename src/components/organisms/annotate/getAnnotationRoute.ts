import { routes } from '@/routes';

export function getAnnotationRoute(projectId: string, annotationId: string): string {
  return `${routes.projectPage(projectId, 'annotate')}/${annotationId}`;
}
