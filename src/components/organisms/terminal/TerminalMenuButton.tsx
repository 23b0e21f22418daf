import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useServices } from '@/hooks/useServices';
import type { TerminalSession } from '@/services/terminal/TerminalSession';

type Props = {
  projectId: string;
  session: TerminalSession;
  /** The sessions to offer, in a pane too short for tabs. */
  otherSessions: TerminalSession[];
  onOpenSession: () => void;
  onCopyOutput: () => void;
};

export function TerminalMenuButton({
  projectId,
  session,
  otherSessions,
  onOpenSession,
  onCopyOutput,
}: Props) {
  const { t } = useTranslation('terminal');
  const { terminal } = useServices();
  const menu = useMenu();
  const dialogs = useDialogs();

  async function closeSession(): Promise<void> {
    const name = session.store.getState().programName;
    const isConfirmed =
      name === null ||
      (await dialogs.confirm({
        title: t('sessions.closeTitle', { name }),
        message: t('sessions.closeMessage', { name }),
        confirmLabel: t('sessions.closeConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await terminal.closeSession(projectId, session);
  }

  async function openMenu(): Promise<void> {
    const action = await menu.open<() => unknown>({
      title: t('sessions.name', { number: session.sessionNumber }),
      items: [
        ...otherSessions.map((other) => ({
          label: t('sessions.name', { number: other.sessionNumber }),
          subtitle: other.store.getState().programName ?? undefined,
          icon: SquareTerminal,
          value: () => terminal.selectSession(projectId, other),
        })),
        { label: t('sessions.open'), icon: Plus, value: onOpenSession },
        { label: t('menu.copy'), icon: Copy, value: onCopyOutput },
        { label: t('menu.clear'), icon: Eraser, value: () => session.output.clear() },
        { label: t('sessions.close'), icon: X, isDestructive: true, value: closeSession },
      ],
    });
    await action?.();
  }

  return <IconButton icon={Ellipsis} label={t('menu.open')} onPress={() => void openMenu()} />;
}
