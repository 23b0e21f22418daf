import { NewProjectForm } from '@/components/organisms/projects/NewProjectForm';
import { useProjects } from '@/hooks/useProjects';

export default function NewProjectRoute() {
  return <NewProjectForm existingProjects={useProjects().data ?? []} />;
}
