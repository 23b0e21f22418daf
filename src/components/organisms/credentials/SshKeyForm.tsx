import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { ActionBar } from '@/components/molecules/ActionBar';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useDiscardGuard } from '@/components/organisms/common/useDiscardGuard';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useToast } from '@/components/overlays/useToast';
import { FormScreen } from '@/components/templates/FormScreen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { CredentialError } from '@/services/credentials/CredentialError';
import {
  type CredentialIssue,
  type SshKeyImport,
  sshKeyImportSchema,
} from '@/services/credentials/credentialInputs';
import { isEncryptedKey } from '@/services/credentials/privateKeyText';

import { credentialRoutes } from './credentialRoutes';
import { DEFAULT_HOST } from './hostingPages';
import type { CredentialFormProps } from './TokenForm';

const methods = ['generate', 'import'] as const;
const schemaWithoutKey = sshKeyImportSchema.extend({ privateKey: z.string() });

type KeyFailure = { fieldName: 'privateKey' | 'passphrase'; message: string };

/** Generates or imports a key, or edits a stored key's name and host. */
export function SshKeyForm({ credential, initialHost }: CredentialFormProps) {
  const { credentials } = useServices();
  const { t } = useTranslation('credentials');
  const toast = useToast();
  const showError = useErrorToast();
  const getErrorMessage = useErrorMessage();
  const [method, setMethod] = useState<(typeof methods)[number]>('generate');
  const [failure, setFailure] = useState<KeyFailure | null>(null);
  const form = useForm({
    defaultValues: {
      name: credential?.name ?? '',
      host: credential?.host ?? initialHost,
      privateKey: '',
      passphrase: '',
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: method === 'import' ? sshKeyImportSchema : schemaWithoutKey },
    listeners: { onChange: () => setFailure(null) },
    onSubmit: ({ value }) => saveKey(value).catch(reportFailure),
  });
  const needsPassphrase = useSelector(form.store, ({ values }) => isEncryptedKey(values.privateKey));
  const allowLeaving = useDiscardGuard(useSelector(form.store, ({ isDefaultValue }) => !isDefaultValue));
  const formatError = (issue: string) => t(`issues.${issue as CredentialIssue}`);
  const getFailureMessage = (fieldName: KeyFailure['fieldName']) =>
    failure?.fieldName === fieldName ? failure.message : undefined;

  async function saveKey(input: SshKeyImport) {
    if (credential) {
      await credentials.updateSshKey(credential.id, input);
      allowLeaving();
      router.back();
    } else {
      const { id } = await (method === 'import'
        ? credentials.importSshKey(input)
        : credentials.generateSshKey(input));
      allowLeaving();
      router.replace(credentialRoutes.sshKey(id));
    }
    toast.success(t('sshKey.saved'));
  }

  function reportFailure(error: unknown) {
    if (method !== 'import' || !(error instanceof CredentialError)) showError(error);
    else
      setFailure({
        fieldName: error.code === 'wrongPassphrase' ? 'passphrase' : 'privateKey',
        message: getErrorMessage(error),
      });
  }

  async function pickKeyFile() {
    const file = await credentials.pickPrivateKey();
    if (!file) return;
    form.setFieldValue('privateKey', file.privateKey);
    form.setFieldValue('name', (name) => name || file.fileName);
  }

  function changeMethod(newMethod: typeof method) {
    // A missing key would otherwise keep the form invalid while its field is hidden.
    if (method === 'import') form.resetField('privateKey');
    setMethod(newMethod);
  }

  const importFields = (
    <>
      <form.Field name="privateKey">
        {(field) => (
          <FormTextField
            isCode
            multiline
            field={field}
            label={t('sshKey.privateKey')}
            hint={t('sshKey.privateKeyHint')}
            error={getFailureMessage('privateKey')}
            formatError={formatError}
          />
        )}
      </form.Field>
      {needsPassphrase && (
        <form.Field name="passphrase">
          {(field) => (
            <FormTextField
              isSecret
              field={field}
              label={t('sshKey.passphrase')}
              hint={t('sshKey.passphraseHint')}
              error={getFailureMessage('passphrase')}
              formatError={formatError}
            />
          )}
        </form.Field>
      )}
      <Button
        size="medium"
        variant="secondary"
        icon={FileInput}
        label={t('sshKey.pickFile')}
        onPress={() => pickKeyFile().catch(reportFailure)}
      />
    </>
  );

  return (
    <FormScreen
      title={t(credential ? 'sshKey.editTitle' : 'list.add.ssh_key')}
      actionBar={
        <ActionBar
          action={{
            label: credential ? t('save') : t(`sshKey.submit.${method}`),
            onPress: () => form.handleSubmit(),
          }}
        />
      }
    >
      {!credential && (
        <SegmentedControl
          label={t('sshKey.method')}
          options={methods.map((value) => ({ value, label: t(`sshKey.methods.${value}`) }))}
          value={method}
          onChange={changeMethod}
        />
      )}
      <form.Field name="name">
        {(field) => (
          <FormTextField
            field={field}
            label={t('sshKey.name')}
            placeholder={t('sshKey.nameExample')}
            formatError={formatError}
          />
        )}
      </form.Field>
      <form.Field name="host">
        {(field) => (
          <FormTextField
            isCode
            field={field}
            label={t('sshKey.host')}
            hint={t('sshKey.hostHint')}
            placeholder={DEFAULT_HOST}
            keyboardType="url"
            formatError={formatError}
          />
        )}
      </form.Field>
      {method === 'import'
        ? importFields
        : !credential && <Notice icon={ShieldCheck} message={t('sshKey.safety')} />}
    </FormScreen>
  );
}
