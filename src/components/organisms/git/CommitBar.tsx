import NotepadText from 'lucide-react-native/icons/notepad-text';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/atoms/IconButton';
import { Input } from '@/components/atoms/Input';
import { ActionBar } from '@/components/molecules/ActionBar';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useCommitMessageDraft } from '@/hooks/useGit';
import { useServices } from '@/hooks/useServices';
import { gitArgs } from '@/services/git/gitArgs';
import { MAX_COMMIT_MESSAGE_LENGTH } from '@/services/git/gitInputs';
import type { Project } from '@/services/projects/Project';
import { createStyles } from '@/theme/createStyles';

import { ExplainedButton } from './ExplainedButton';
import { useCommitAction } from './useCommitAction';

type Props = { project: Project; stagedCount: number };

const maxSubjectLength = 500;
const paragraphBreak = '\n\n';

/** The message field and the Commit button, which stay above the keyboard. The message is kept as a draft. */
export const CommitBar = memo(function CommitBar({ project, stagedCount }: Props) {
  const { changes } = useServices().git;
  const { t } = useTranslation('git');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dialogs = useDialogs();
  const showError = useErrorToast();
  const commitChanges = useCommitAction(project);
  const { data: storedDraft = '' } = useCommitMessageDraft(project);
  const [typedMessage, setTypedMessage] = useState<string | null>(null);
  const message = typedMessage ?? storedDraft;
  const [subject = '', ...paragraphs] = message.split(paragraphBreak);
  const description = paragraphs.join(paragraphBreak);
  const disabledReason =
    stagedCount === 0 ? t('commit.stageFirst') : subject.trim() === '' ? t('commit.messageFirst') : undefined;

  function updateMessage(newSubject: string, newDescription: string) {
    const newMessage = newDescription === '' ? newSubject : newSubject + paragraphBreak + newDescription;
    setTypedMessage(newMessage);
    changes.saveMessageDraft(project, newMessage).catch(showError);
  }

  async function editDescription() {
    const newDescription = await dialogs.prompt({
      title: t('commit.descriptionTitle'),
      label: t('commit.description'),
      initialValue: description,
      multiline: true,
      maxLength: MAX_COMMIT_MESSAGE_LENGTH - maxSubjectLength - paragraphBreak.length,
    });
    if (newDescription !== null) updateMessage(subject, newDescription.trim());
  }

  async function submitCommit() {
    if (await commitChanges(message)) setTypedMessage('');
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar caption={disabledReason}>
        <View style={styles.form}>
          <Input
            label={t('commit.message')}
            placeholder={t('commit.message')}
            value={subject}
            maxLength={maxSubjectLength}
            onChangeText={(text) => updateMessage(text, description)}
            trailing={
              <IconButton
                icon={NotepadText}
                size="small"
                variant={description === '' ? 'plain' : 'highlighted'}
                label={t(description === '' ? 'commit.addDescription' : 'commit.editDescription')}
                onPress={() => void editDescription()}
              />
            }
          />
          <ExplainedButton
            label={
              stagedCount === 0 ? t('commit.action') : t('commit.actionWithCount', { count: stagedCount })
            }
            isDisabled={disabledReason !== undefined}
            explanation={{
              term: 'commit',
              commands: [gitArgs.commit(message.trim() || t('commit.exampleMessage'))],
            }}
            onPress={submitCommit}
          />
        </View>
      </ActionBar>
    </KeyboardStickyView>
  );
});

const useStyles = createStyles(({ spacing }) => ({ form: { flex: 1, gap: spacing.sm } }));
