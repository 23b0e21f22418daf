import { router, useNavigation } from 'expo-router';
import FileKey from 'lucide-react-native/icons/file-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/molecules/ActionBar';
import { Field } from '@/components/molecules/Field';
import { Notice } from '@/components/molecules/Notice';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { TextField } from '@/components/molecules/TextField';
import { useDiscardGuard } from '@/components/organisms/common/useDiscardGuard';
import { useToast } from '@/components/overlays/useToast';
import { FormScreen } from '@/components/templates/FormScreen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { routes } from '@/routes';
import { isSigningError } from '@/services/signing/SigningError';

import { useKeystoreImport } from './useKeystoreImport';

export function ImportKeyForm() {
  const { t } = useTranslation('signing');
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { state, updateState, pickFile, submitImport } = useKeystoreImport();
  const { file, storePassword, entries, alias, keyPassword, error } = state;
  const allowLeaving = useDiscardGuard(storePassword !== '');
  const getFieldError = (field: ErrorField) =>
    error && findErrorField(error) === field ? getErrorMessage(error) : undefined;

  function findDisabledReason(): string | undefined {
    if (!file) return t('import.needsFile');
    if (storePassword === '') return t('import.needsPassword');
    if (entries.length > 1 && alias === null) return t('import.needsAlias');
    return keyPassword === '' ? t('import.needsKeyPassword') : undefined;
  }

  async function importKey() {
    const signingKey = await submitImport();
    if (!signingKey) return;
    toast.success(t('import.done', { alias: signingKey.alias }));
    if (!navigation.isFocused()) return;
    allowLeaving();
    router.replace(routes.signingKey(signingKey.id));
  }

  const disabledReason = findDisabledReason();
  return (
    <FormScreen
      title={t('import.title')}
      actionBar={
        <ActionBar
          action={{ label: t('import.submit'), isDisabled: disabledReason !== undefined, onPress: importKey }}
          caption={disabledReason}
        />
      }
    >
      <Field label={t('import.file')} hint={t('import.fileHint')} error={getFieldError('file')}>
        <RowGroup>
          <Row
            hasChevron
            icon={FileKey}
            iconTone={file ? 'highlight' : 'neutral'}
            title={file?.name ?? t('import.chooseFile')}
            subtitle={file && t('import.chooseAnother')}
            onPress={pickFile}
          />
        </RowGroup>
      </Field>
      <TextField
        isSecret
        label={t('import.storePassword')}
        value={storePassword}
        error={getFieldError('storePassword')}
        onChangeText={(text) => updateState({ storePassword: text })}
      />
      {entries.length > 1 && (
        <Field label={t('import.alias')} hint={t('import.aliasHint')}>
          <RowGroup>
            {entries.map((entry) => (
              <Row
                key={entry.alias}
                icon={KeyRound}
                title={entry.alias}
                subtitle={entry.certCN}
                isSelected={entry.alias === alias}
                onPress={() => updateState({ alias: entry.alias, keyPassword: null })}
              />
            ))}
          </RowGroup>
        </Field>
      )}
      {keyPassword !== null && (
        <TextField
          isSecret
          autoFocus
          label={t('import.keyPassword')}
          hint={t('import.keyPasswordHint')}
          value={keyPassword}
          error={getFieldError('keyPassword')}
          onChangeText={(text) => updateState({ keyPassword: text })}
        />
      )}
      {getFieldError('form') && <Notice tone="danger" message={getFieldError('form')} />}
    </FormScreen>
  );
}

type ErrorField = 'file' | 'storePassword' | 'keyPassword' | 'form';

function findErrorField(error: unknown): ErrorField {
  if (isSigningError(error, 'notAKeystore', 'noPrivateKey')) return 'file';
  if (isSigningError(error, 'wrongStorePassword')) return 'storePassword';
  return isSigningError(error, 'wrongKeyPassword') ? 'keyPassword' : 'form';
}
