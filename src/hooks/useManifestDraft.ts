import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import type { Project } from '@/services/projects/Project';
import { getManifestPath } from '@/services/pubspec/getManifestPath';
import {
  applyFieldChanges,
  type FieldValues,
  findFieldIssue,
  listChangedFields,
  type ManifestField,
} from '@/services/pubspec/manifestFields';
import { safeParsePubspec } from '@/services/pubspec/pubspec';
import { PubspecError } from '@/services/pubspec/PubspecError';
import { saveManifest } from '@/services/pubspec/saveManifest';

import { useServices } from './useServices';

interface Draft {
  /** The manifest as it was at the first edit. */
  baseText: string;
  text: string;
  /** Kept out of `text` until it is needed, because a half-typed value is usually invalid. */
  fieldValues: FieldValues;
}

export type ManifestDraft = ReturnType<typeof useManifestDraft>;

const getQueryKey = (project: Project) => ['files', 'manifest', project.id];

/** The text of pubspec.yaml, with the unsaved changes of its editor tab. */
export function useManifestText(project: Project) {
  const { editor } = useServices();
  return useQuery({
    queryKey: getQueryKey(project),
    queryFn: () => editor.readFile(project, getManifestPath(project)),
    // Typing in the editor emits no event, so a cached text could be stale.
    gcTime: 0,
  });
}

/** Unsaved edits to the manifest. Until the first one, the draft follows `savedText`. */
export function useManifestDraft(project: Project, savedText: string) {
  const { editor } = useServices();
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState<Draft | null>(null);
  const { baseText, text, fieldValues } = draft ?? { baseText: savedText, text: savedText, fieldValues: {} };
  const pubspec = useMemo(() => safeParsePubspec(text), [text]);
  const fieldChanges = pubspec instanceof PubspecError ? [] : listChangedFields(pubspec, fieldValues);

  const setText = useCallback(
    (newText: string) => setDraft((previous) => ({ baseText, fieldValues: {}, ...previous, text: newText })),
    [baseText],
  );

  async function discardEdits() {
    await queryClient.refetchQueries({ queryKey: getQueryKey(project) });
    setDraft(null);
  }

  async function saveEdits(mergeBase: string) {
    await saveManifest(editor, project, mergeBase, applyFieldChanges(text, fieldChanges));
    await discardEdits();
  }

  return {
    text,
    pubspec,
    fieldValues,
    isDirty: text !== baseText || fieldChanges.length > 0,
    hasFieldIssues: fieldChanges.some(([field, value]) => findFieldIssue(field, value) !== undefined),
    setText,
    setFieldValue: (field: ManifestField, value: string) =>
      setDraft({ baseText, text, fieldValues: { ...fieldValues, [field]: value } }),
    /** Writes the typed field values into `text`. */
    commitFields: () => {
      if (draft) setDraft({ baseText, text: applyFieldChanges(text, fieldChanges), fieldValues: {} });
    },
    discardEdits,
    /** Rejects with `editConflict` when the same lines changed elsewhere. */
    saveEdits: () => saveEdits(baseText),
    overwriteFile: async () => saveEdits(await editor.readFile(project, getManifestPath(project))),
  };
}
