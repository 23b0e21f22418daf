import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { formatDocument, goToDefinition, listCodeActions } from '@/services/analysis/codeCommands';
import { isDartFile } from '@/services/analysis/DocumentSynchronizer';
import type { TextDocument } from '@/services/editor/ViewConnection';
import type { Project } from '@/services/projects/Project';

const iconsByKind = { quickfix: Lightbulb, refactor: WandSparkles, source: ListChecks };

type CodeCommand = (source: TextDocument) => Promise<void>;

/** The analyzer's commands at the cursor. Each says so when it finds nothing to do. */
export function useCodeCommands(project: Project) {
  const { t } = useTranslation('editor');
  const session = useServices().analysis.getSession(project);
  const menu = useMenu();
  const toast = useToast();
  const isRunningRef = useRef(false);

  /** Ignores a second tap while the server is still answering the first. */
  async function runCommand(command: CodeCommand, source: TextDocument) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      if (isDartFile(source.path)) await command(source);
      else toast.info(t('dartOnly'));
    } finally {
      isRunningRef.current = false;
    }
  }

  const showCodeActions: CodeCommand = async (source) => {
    const actions = await listCodeActions(session, source);
    if (actions.length === 0) {
      toast.info(t('noCodeActions'));
      return;
    }
    const action = await menu.open({
      title: t('actions.showCodeActions'),
      items: actions.map((value) => ({ value, label: value.title, icon: iconsByKind[value.kind] })),
    });
    await action?.applyAction();
  };

  const showDefinition: CodeCommand = async (source) => {
    if (!(await goToDefinition(session, source))) toast.info(t('noDefinition'));
  };

  const formatCode: CodeCommand = async (source) => {
    if (!(await formatDocument(session, source))) toast.info(t('notFormatted'));
  };

  return {
    showCodeActions: (source: TextDocument) => runCommand(showCodeActions, source),
    showDefinition: (source: TextDocument) => runCommand(showDefinition, source),
    formatCode: (source: TextDocument) => runCommand(formatCode, source),
  };
}
