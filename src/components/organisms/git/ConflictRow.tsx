import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/molecules/Row';
import { useOpenSource } from '@/components/organisms/common/useOpenSource';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useServices } from '@/hooks/useServices';
import { type ConflictSide, gitArgs, type Operation } from '@/services/git/gitArgs';
import type { Conflict } from '@/services/git/parseGitStatus';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { splitPath } from './FileRow';
import { termIcons } from './terms';
import { type MenuAction, useActionMenu } from './useActionMenu';
import { useGitAction } from './useGitAction';

type Props = { project: Project; conflict: Conflict; operation: Operation | null };

export function ConflictRow({ project, conflict, operation }: Props) {
  const { merges } = useServices().git;
  const { t } = useTranslation('git');
  const styles = useStyles();
  const dialogs = useDialogs();
  const openSource = useOpenSource();
  const openActionMenu = useActionMenu();
  const runAction = useGitAction(project);
  const { path, hasOurs, hasTheirs } = conflict;
  const { directory, name } = splitPath(path);
  // A rebase replays the user's commits onto the other branch, so Git calls the user's side "theirs".
  const sides: Record<'mine' | 'incoming', ConflictSide> =
    operation === 'rebase' ? { mine: 'theirs', incoming: 'ours' } : { mine: 'ours', incoming: 'theirs' };

  async function openConflict() {
    const lineNumber = await merges.findConflictMarker(project, conflict);
    await openSource(project, `${project.rootDirectory}/${path}`, lineNumber ?? undefined);
  }

  async function markResolved() {
    const lineNumber = await merges.findConflictMarker(project, conflict);
    const isConfirmed =
      lineNumber === null ||
      (await dialogs.confirm({
        title: t('conflicts.markersTitle'),
        message: t('conflicts.markersMessage', { name, lineNumber }),
        confirmLabel: t('conflicts.markersConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await merges.markResolved(project, conflict);
  }

  function createSideAction(owner: keyof typeof sides): MenuAction {
    const side = sides[owner];
    const label = t(`conflicts.take.${owner}`);
    const hasFile = side === 'ours' ? hasOurs : hasTheirs;
    const message = t(hasFile ? 'conflicts.takeMessage' : 'conflicts.takeDeletionMessage', { name });
    return {
      term: 'takeSide',
      label,
      subtitle: hasFile ? undefined : t('conflicts.deletesFile'),
      commands: gitArgs.takeSide(conflict, side),
      onSelect: async () =>
        (await dialogs.confirm({
          title: label,
          message,
          confirmLabel: t('conflicts.takeConfirm'),
          isDestructive: true,
        })) && runAction(() => merges.takeSide(project, conflict, side)),
    };
  }

  const markAction: MenuAction = {
    term: 'markResolved',
    label: t('conflicts.markResolved'),
    commands: [gitArgs.stage(conflict)],
    onSelect: () => runAction(markResolved),
  };
  const reason = t(hasOurs && hasTheirs ? 'conflicts.bothChanged' : 'conflicts.oneDeleted');

  return (
    <>
      <Row
        icon={termIcons.conflict}
        iconTone="danger"
        title={name}
        subtitle={[directory, reason].filter(Boolean).join(' · ')}
        numberOfLines={2}
        trailing={
          <IconButton
            icon={Ellipsis}
            size="small"
            label={t('conflicts.more', { path })}
            onPress={() =>
              openActionMenu(path, [markAction, createSideAction('mine'), createSideAction('incoming')])
            }
          />
        }
      />
      <View style={styles.actions}>
        {(hasOurs || hasTheirs) && (
          <Button
            size="small"
            label={t('conflicts.resolve')}
            onPress={() => runAction(openConflict)}
            style={styles.action}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={markAction.label}
          onPress={markAction.onSelect}
          style={styles.action}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: 14, paddingTop: 0 },
  action: { flexGrow: 1 },
}));
