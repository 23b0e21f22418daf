import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/platform/handoff';
import type { KeystoreEntry } from '@/services/signing/keytoolOutput';
import { isSigningError } from '@/services/signing/SigningError';
import type { SigningKey } from '@/services/signing/SigningKey';

interface ImportState {
  file: PickedFile | null;
  storePassword: string;
  /** The keystore's keys, once `storePassword` has opened it. */
  entries: KeystoreEntry[];
  alias: string | null;
  /** Null until the key turns out to have a password of its own. */
  keyPassword: string | null;
  error: unknown;
}

const NO_FILE_STATE = { file: null, entries: [], alias: null, keyPassword: null, error: null };

/** The steps of an import. It asks for an alias and a key password only when the keystore requires them. */
export function useKeystoreImport() {
  const { signing } = useServices();
  const [state, setState] = useState<ImportState>({ ...NO_FILE_STATE, storePassword: '' });
  const { file, storePassword, keyPassword } = state;
  const updateState = (changes: Partial<ImportState>) =>
    setState((previous) => ({ ...previous, error: null, ...changes }));

  useEffect(() => (file ? () => void signing.discardKeystoreFile(file) : undefined), [signing, file]);

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await signing.pickKeystoreFile();
      if (pickedFile) updateState({ ...NO_FILE_STATE, file: pickedFile });
    } catch (error) {
      updateState({ ...NO_FILE_STATE, error });
    }
  }

  /** Null when a field needs the user's input first. */
  async function submitImport(): Promise<SigningKey | null> {
    if (!file) return null;
    try {
      const entries = await signing.listKeystoreEntries(file.path, storePassword);
      const entry = entries.find(({ alias }) => entries.length === 1 || alias === state.alias);
      updateState({ entries });
      if (!entry) return null;
      return await signing.importKey(file.path, entry, {
        storePassword,
        keyPassword: keyPassword ?? storePassword,
      });
    } catch (error) {
      const needsKeyPassword = keyPassword === null && isSigningError(error, 'wrongKeyPassword');
      updateState(needsKeyPassword ? { keyPassword: '' } : { error });
      return null;
    }
  }

  return { state, updateState, pickFile, submitImport };
}
