import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/molecules/StateMessage';
import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import type { Project } from '@/services/projects/Project';

import { ExplainedButton } from './ExplainedButton';
import { termIcons } from './terms';
import { useGitAction } from './useGitAction';

type Props = { project: Project };

export function NotRepositoryState({ project }: Props) {
  const { git } = useServices();
  const { t } = useTranslation('git');
  const runAction = useGitAction(project);
  return (
    <StateMessage icon={termIcons.initialize} title={t('initialize.title')} message={t('initialize.message')}>
      <ExplainedButton
        label={t('initialize.action')}
        explanation={{ term: 'initialize', commands: [gitArgs.initialize()] }}
        onPress={() => runAction(() => git.initializeRepository(project.rootDirectory))}
      />
    </StateMessage>
  );
}
