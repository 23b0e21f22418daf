import { routes } from '@/routes';

export function getSketchRoute(projectId: string, sketchId: string): string {
  return `${routes.projectPage(projectId, 'sketch')}/${sketchId}`;
}
