import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ActionBar } from '@/components/molecules/ActionBar';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { useDiscardGuard } from '@/components/organisms/common/useDiscardGuard';
import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useToast } from '@/components/overlays/useToast';
import { FormScreen } from '@/components/templates/FormScreen';
import { useServices } from '@/hooks/useServices';
import type { Credential } from '@/services/credentials/Credential';
import {
  type CredentialIssue,
  tokenChangesSchema,
  type TokenInput,
  tokenInputSchema,
} from '@/services/credentials/credentialInputs';

import { HostingPageButton } from './HostingPageButton';
import { DEFAULT_HOST } from './hostingPages';
import { useCredentialDeletion } from './useCredentialDeletion';

export type CredentialFormProps = {
  /** The credential to edit. Without it, the form adds one. */
  credential?: Credential;
  initialHost: string;
};

export function TokenForm({ credential, initialHost }: CredentialFormProps) {
  const { credentials } = useServices();
  const { t } = useTranslation('credentials');
  const toast = useToast();
  const showError = useErrorToast();
  const deleteCredential = useCredentialDeletion();
  const form = useForm({
    defaultValues: {
      host: credential?.host ?? (initialHost || DEFAULT_HOST),
      username: credential?.username ?? '',
      token: '',
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: credential ? tokenChangesSchema : tokenInputSchema },
    onSubmit: ({ value }) => saveToken(value).catch(showError),
  });
  const host = useSelector(
    form.store,
    ({ values }) => tokenInputSchema.shape.host.safeParse(values.host).data ?? '',
  );
  const allowLeaving = useDiscardGuard(useSelector(form.store, ({ isDefaultValue }) => !isDefaultValue));
  const formatError = (issue: string) => t(`issues.${issue as CredentialIssue}`);

  function leaveScreen() {
    allowLeaving();
    router.back();
  }

  async function saveToken(input: TokenInput) {
    await (credential ? credentials.updateToken(credential.id, input) : credentials.addToken(input));
    toast.success(t('token.saved'));
    leaveScreen();
  }

  return (
    <FormScreen
      title={t(credential ? 'token.editTitle' : 'list.add.https_token')}
      actions={
        credential && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('deletion.confirm')}
            onPress={() => deleteCredential(credential, leaveScreen)}
          />
        )
      }
      actionBar={<ActionBar action={{ label: t('save'), onPress: () => form.handleSubmit() }} />}
    >
      <form.Field name="host">
        {(field) => (
          <FormTextField
            isCode
            field={field}
            label={t('token.host')}
            keyboardType="url"
            formatError={formatError}
          />
        )}
      </form.Field>
      <form.Field name="username">
        {(field) => (
          <FormTextField isCode field={field} label={t('token.username')} formatError={formatError} />
        )}
      </form.Field>
      <form.Field name="token">
        {(field) => (
          <FormTextField
            isSecret
            field={field}
            label={t('token.token')}
            hint={t(credential ? 'token.keepHint' : 'token.tokenHint')}
            formatError={formatError}
          />
        )}
      </form.Field>
      <HostingPageButton host={host} page="tokenUrl" />
      <Notice icon={ShieldCheck} message={t('token.safety')} />
    </FormScreen>
  );
}
