import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { router, useNavigation } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/molecules/ActionBar';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { useToast } from '@/components/overlays/useToast';
import { FormScreen } from '@/components/templates/FormScreen';
import { useProjects } from '@/hooks/useProjects';
import { useServices } from '@/hooks/useServices';
import { useSigningKeys } from '@/hooks/useSigningKeys';
import { routes } from '@/routes';
import { createKeyFormSchema, DEFAULT_VALID_YEARS, type KeyRequest } from '@/services/signing/keyRequest';

import { useDiscardGuard } from '../common/useDiscardGuard';
import { useErrorToast } from '../common/useErrorToast';

type Props = {
  /** The project to link the key to. With it, the form returns to its caller instead of showing the key. */
  projectId?: string;
};

const EMPTY_VALUES = {
  alias: '',
  password: '',
  passwordConfirmation: '',
  certCN: '',
  validYears: String(DEFAULT_VALID_YEARS),
};

export function NewKeyForm({ projectId }: Props) {
  const { t } = useTranslation('signing');
  const { signing, projects } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const showError = useErrorToast();
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const schema = createKeyFormSchema(useSigningKeys().data?.map(({ alias }) => alias) ?? []);

  const form = useForm({
    defaultValues: EMPTY_VALUES,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => createKey(schema.parse(value)).catch(showError),
  });
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const allowLeaving = useDiscardGuard(
    useSelector(form.store, (state) => !state.isDefaultValue) && !isSubmitting,
  );

  async function createKey(request: KeyRequest): Promise<void> {
    const { id, alias } = await signing.createKey(request);
    if (project) await projects.linkSigningKey(project.id, id);
    const showKey = { label: t('create.backUp'), onPress: () => router.navigate(routes.signingKey(id)) };
    toast.success(t('create.done', { alias }), project && showKey);
    // The user may have gone back while keytool ran.
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (project) router.back();
    else router.replace(routes.signingKey(id));
  }

  const formatError = (code: string) => t(`validation.${code}`, { defaultValue: code });
  const shared = { formatError, readOnly: isSubmitting };
  return (
    <FormScreen
      title={t('create.title')}
      subtitle={project && t('create.forProject', { name: project.name })}
      actionBar={
        <ActionBar
          action={{ label: t('create.submit'), icon: KeyRound, onPress: () => form.handleSubmit() }}
        />
      }
    >
      <form.Field name="alias">
        {(field) => (
          <FormTextField
            {...shared}
            isCode
            field={field}
            label={t('create.alias')}
            hint={t('create.aliasHint')}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {(field) => (
          <FormTextField
            {...shared}
            isSecret
            field={field}
            label={t('create.password')}
            hint={t('create.passwordHint')}
          />
        )}
      </form.Field>
      <form.Field name="passwordConfirmation">
        {(field) => (
          <FormTextField {...shared} isSecret field={field} label={t('create.passwordConfirmation')} />
        )}
      </form.Field>
      <form.Field name="certCN">
        {(field) => (
          <FormTextField {...shared} field={field} label={t('create.name')} hint={t('create.nameHint')} />
        )}
      </form.Field>
      <form.Field name="validYears">
        {(field) => (
          <FormTextField
            {...shared}
            field={field}
            keyboardType="number-pad"
            label={t('create.validYears')}
            hint={t('create.validYearsHint')}
          />
        )}
      </form.Field>
      <Notice message={t('create.keepPassword')} />
    </FormScreen>
  );
}
