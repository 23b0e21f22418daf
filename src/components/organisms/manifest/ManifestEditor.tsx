import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ActionBar } from '@/components/molecules/ActionBar';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { StateMessage } from '@/components/molecules/StateMessage';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { FormScreen } from '@/components/templates/FormScreen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useManifestDraft } from '@/hooks/useManifestDraft';
import type { Project } from '@/services/projects/Project';
import { PubspecError } from '@/services/pubspec/PubspecError';

import { useDiscardGuard } from '../common/useDiscardGuard';
import { useErrorToast } from '../common/useErrorToast';
import { AppFields } from './AppFields';
import { ManifestLists } from './ManifestLists';
import { RawYamlEditor } from './RawYamlEditor';
import { useManifestSaving } from './useManifestSaving';

type Mode = 'form' | 'raw';
type Props = { project: Project; savedText: string };

export function ManifestEditor({ project, savedText }: Props) {
  const { t } = useTranslation(['manifest', 'common']);
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const draft = useManifestDraft(project, savedText);
  const saveDraft = useManifestSaving(draft);
  useDiscardGuard(draft.isDirty);
  const { pubspec } = draft;
  const error = pubspec instanceof PubspecError ? pubspec : null;
  const [mode, setMode] = useState<Mode>('form');
  // Only the raw view can show an invalid file, and it stays open when the error is fixed.
  if (error && mode === 'form') setMode('raw');

  function changeMode(newMode: Mode) {
    try {
      draft.commitFields();
      setMode(newMode);
    } catch (editError) {
      showError(editError);
    }
  }

  function getDisabledReason(): string | undefined {
    if (error) return t('fixYaml');
    if (draft.hasFieldIssues) return t('fixErrors');
    return draft.isDirty ? undefined : t('noChanges');
  }

  const disabledReason = getDisabledReason();
  const saveAction = { label: t('save'), isDisabled: disabledReason !== undefined, onPress: saveDraft };
  const screenProps = {
    title: t('title'),
    subtitle: project.name,
    actionBar: <ActionBar action={saveAction} caption={disabledReason} />,
  };
  const modeControl = (
    <SegmentedControl<Mode>
      label={t('modes.label')}
      options={[
        { value: 'form', label: t('modes.form'), isDisabled: error !== null },
        { value: 'raw', label: t('modes.raw'), isDisabled: draft.hasFieldIssues },
      ]}
      value={mode}
      onChange={changeMode}
    />
  );

  if (error?.code === 'tooLarge' && !draft.isDirty) {
    return (
      <DetailScreen title={t('title')} subtitle={project.name}>
        <StateMessage kind="error" title={t('common:loadFailed')} message={getErrorMessage(error)} />
      </DetailScreen>
    );
  }
  if (mode === 'raw' || pubspec instanceof PubspecError) {
    return (
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <DetailScreen {...screenProps} layout="fill">
          {modeControl}
          <RawYamlEditor
            text={draft.text}
            errorLineNumber={error?.lineNumber ?? null}
            onChangeText={draft.setText}
          />
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        </DetailScreen>
      </KeyboardAvoidingView>
    );
  }
  return (
    <FormScreen {...screenProps}>
      {modeControl}
      <AppFields pubspec={pubspec} values={draft.fieldValues} onChange={draft.setFieldValue} />
      <ManifestLists project={project} pubspec={pubspec} text={draft.text} onChangeText={draft.setText} />
    </FormScreen>
  );
}
