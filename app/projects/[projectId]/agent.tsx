import { useTranslation } from 'react-i18next';

import { AgentPanel } from '@/components/organisms/agent/AgentPanel';
import { QueryState } from '@/components/organisms/common/QueryState';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useAgentSettings } from '@/hooks/useAgentConnection';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function AgentRoute() {
  const { t } = useTranslation('agent');
  const project = useRouteProject();
  const settingsQuery = useAgentSettings(project.id);
  return (
    <DetailScreen title={t('title')} subtitle={project.name} layout="fill">
      <QueryState query={settingsQuery}>
        {(settings) => <AgentPanel project={project} settings={settings} />}
      </QueryState>
    </DetailScreen>
  );
}
