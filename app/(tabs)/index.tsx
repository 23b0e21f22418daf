import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { QueryState } from '@/components/organisms/common/QueryState';
import { ProjectList } from '@/components/organisms/projects/ProjectList';
import { LowMemoryBanner } from '@/components/organisms/setup/LowMemoryBanner';
import { RootScreen } from '@/components/templates/RootScreen';
import { useProjects } from '@/hooks/useProjects';
import { routes } from '@/routes';

export default function ProjectsRoute() {
  const { t } = useTranslation('projects');
  const query = useProjects();
  const hasProjects = (query.data?.length ?? 0) > 0;

  return (
    <RootScreen
      title={t('title')}
      layout="fill"
      banner={<LowMemoryBanner />}
      action={
        hasProjects && (
          <Button
            size="small"
            icon={Plus}
            label={t('new')}
            onPress={() => router.navigate(routes.newProject)}
          />
        )
      }
    >
      <QueryState query={query}>{(projects) => <ProjectList projects={projects} />}</QueryState>
    </RootScreen>
  );
}
