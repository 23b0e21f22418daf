import { useForm, useSelector } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ZodString } from 'zod';

import { ActionBar } from '@/components/molecules/ActionBar';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { useDialogs } from '@/components/overlays/useDialogs';
import { FormScreen } from '@/components/templates/FormScreen';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';
import type { ProjectRequest } from '@/services/projects/ProjectCreator';
import { findNameIssue, organizationSchema, packageNameSchema } from '@/services/projects/projectNames';

import { TemplatePicker } from './TemplatePicker';

type Props = { existingProjects: Project[] };

export function NewProjectForm({ existingProjects }: Props) {
  const { t } = useTranslation('projects');
  const { projectCreator, settings } = useServices();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();

  const creation = useMutation({
    mutationFn: (request: ProjectRequest) => projectCreator.createProject(request),
  });
  const defaultValues: ProjectRequest = {
    name: '',
    orgId: existingProjects.find(({ orgId }) => orgId !== null)?.orgId ?? 'com.example',
    template: 'app',
  };
  const form = useForm({
    defaultValues,
    // `onSuccess` does not run once the user has left the screen. A failure shows through `creation.error`.
    onSubmit: ({ value }) =>
      Promise.allSettled([
        creation.mutateAsync(value, { onSuccess: (project) => void openNewProject(project) }),
      ]),
  });
  const { name, orgId } = useSelector(form.store, (state) => state.values);

  async function openNewProject(project: Project) {
    router.replace(routes.workspace(project.id));
    if (settings.store.getState().hasSeenUninstallReminder) return;
    await dialogs.alert({
      title: t('uninstallReminder.title'),
      message: t('uninstallReminder.message'),
      confirmLabel: t('uninstallReminder.confirm'),
    });
    await settings.updateSettings({ hasSeenUninstallReminder: true });
  }

  function createValidators(schema: ZodString, takenNames?: string[]) {
    return {
      onChange: ({ value }: { value: string }) => {
        const issue = findNameIssue(schema, value, takenNames);
        return issue && t(`nameIssues.${issue}`);
      },
    };
  }

  const takenNames = existingProjects.map((project) => project.name);
  return (
    <FormScreen
      title={t('create.title')}
      actionBar={
        <ActionBar
          action={{
            label: t('create.submit'),
            isBusy: creation.isPending,
            onPress: () => form.handleSubmit(),
          }}
          caption={t(creation.isPending ? 'create.busyCaption' : 'create.caption')}
        />
      }
    >
      {creation.isError && <Notice tone="danger" message={getErrorMessage(creation.error)} />}
      <form.Field name="name" validators={createValidators(packageNameSchema, takenNames)}>
        {(field) => (
          <FormTextField
            field={field}
            label={t('create.name')}
            hint={t('create.nameHint')}
            isCode
            autoFocus
          />
        )}
      </form.Field>
      <form.Field name="orgId" validators={createValidators(organizationSchema)}>
        {(field) => (
          <FormTextField
            field={field}
            label={t('create.organization')}
            hint={t('create.organizationHint', { applicationId: `${orgId}.${name || '…'}` })}
            isCode
          />
        )}
      </form.Field>
      <form.Field name="template">
        {(field) => <TemplatePicker value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
    </FormScreen>
  );
}
