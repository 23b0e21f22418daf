import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Text } from '@/components/atoms/Text';
import { LastBuildBadge } from '@/components/organisms/build/LastBuildBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { PressableScale } from '@/motion/PressableScale';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { BranchLabel } from './BranchLabel';

type Props = { project: Project; onOpenMenu: (project: Project) => Promise<void> };

export function ProjectCard({ project, onOpenMenu }: Props) {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const { git } = useServices();
  const { formatRelativeTime } = useFormatters();
  const { data: branchName } = useQuery({
    queryKey: ['git', 'branchName', project.rootDirectory],
    queryFn: () => git.getBranchName(project),
  });
  const lastOpened = formatRelativeTime(project.lastOpenedAt);

  return (
    <View style={styles.card}>
      <PressableScale
        pressedScale={0.98}
        onPress={() => router.navigate(routes.workspace(project.id))}
        onLongPress={() => onOpenMenu(project)}
        style={styles.main}
      >
        <ProjectAvatar name={project.name} size={52} />
        <View style={styles.titles}>
          <Text variant="bodyLarge" weight="semibold" numberOfLines={1}>
            {project.name}
          </Text>
          <BranchLabel
            text={branchName ? `${branchName} · ${lastOpened}` : lastOpened}
            hasIcon={Boolean(branchName)}
          />
        </View>
        <LastBuildBadge projectId={project.id} />
      </PressableScale>
      <IconButton
        icon={EllipsisVertical}
        size="small"
        color="textTertiary"
        label={t('menu.open', { name: project.name })}
        onPress={() => void onOpenMenu(project)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingLeft: 14,
  },
  titles: { flex: 1, gap: 2 },
}));
