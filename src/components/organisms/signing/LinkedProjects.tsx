import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useMenu } from '@/components/overlays/useMenu';
import { useLinkedProjects } from '@/hooks/useLinkedProjects';
import { useProjects } from '@/hooks/useProjects';
import { useServices } from '@/hooks/useServices';
import { useSigningKeys } from '@/hooks/useSigningKeys';
import type { Project } from '@/services/projects/Project';
import type { SigningKey } from '@/services/signing/SigningKey';

import { useErrorToast } from '../common/useErrorToast';

type Props = { signingKey: SigningKey };

export function LinkedProjects({ signingKey }: Props) {
  const { t } = useTranslation('signing');
  const { projects } = useServices();
  const menu = useMenu();
  const showError = useErrorToast();
  const keys = useSigningKeys().data ?? [];
  const linkedProjects = useLinkedProjects(signingKey.id);
  const otherProjects =
    useProjects().data?.filter(({ signingKeyId }) => signingKeyId !== signingKey.id) ?? [];

  function toMenuItem(project: Project) {
    const alias = keys.find(({ id }) => id === project.signingKeyId)?.alias;
    return { value: project.id, label: project.name, subtitle: alias && t('projects.replaces', { alias }) };
  }

  async function linkProject() {
    const projectId = await menu.open({ title: t('projects.link'), items: otherProjects.map(toMenuItem) });
    if (projectId !== null) await projects.linkSigningKey(projectId, signingKey.id).catch(showError);
  }

  return (
    <Section title={t('projects.title')}>
      <RowGroup>
        {linkedProjects.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            numberOfLines={1}
            leading={<ProjectAvatar name={name} size={38} />}
            trailing={
              <IconButton
                icon={Unlink}
                size="small"
                label={t('projects.unlink', { name })}
                onPress={() => projects.linkSigningKey(id, null).catch(showError)}
              />
            }
          />
        ))}
        <Row
          icon={Link}
          title={t('projects.link')}
          subtitle={t(otherProjects.length > 0 ? 'projects.linkHint' : 'projects.nothingToLink')}
          isDisabled={otherProjects.length === 0}
          onPress={linkProject}
        />
      </RowGroup>
    </Section>
  );
}
