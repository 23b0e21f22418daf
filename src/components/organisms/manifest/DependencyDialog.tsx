import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules/FormTextField';
import { Dialog } from '@/components/overlays/Dialog';
import { constraintSchema, createDependencyNameSchema } from '@/services/pubspec/manifestFields';
import type { Pubspec } from '@/services/pubspec/pubspec';

import { useIssueMessage } from './useIssueMessage';

export type DependencyValues = { name: string; constraint: string };

type Props = {
  title: string;
  pubspec: Pubspec;
  /** An empty name adds a dependency. Otherwise only the constraint can change. */
  initialValues: DependencyValues;
  onSubmit: (values: DependencyValues) => void;
  onClose: () => void;
};

export function DependencyDialog({ title, pubspec, initialValues, onSubmit, onClose }: Props) {
  const { t } = useTranslation(['manifest', 'ui']);
  const getIssueMessage = useIssueMessage();
  const isNew = initialValues.name === '';
  const form = useForm({
    defaultValues: initialValues,
    onSubmit: ({ value }) => onSubmit({ name: value.name.trim(), constraint: value.constraint.trim() }),
  });
  const submitForm = () => form.handleSubmit();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: t(isNew ? 'add' : 'dependencies.apply'), onPress: submitForm },
        { label: t('ui:cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      {isNew && (
        <form.Field name="name" validators={{ onChange: createDependencyNameSchema(pubspec) }}>
          {(field) => (
            <FormTextField
              autoFocus
              isCode
              field={field}
              label={t('dependencies.packageName')}
              formatError={getIssueMessage}
            />
          )}
        </form.Field>
      )}
      <form.Field name="constraint" validators={{ onChange: constraintSchema }}>
        {(field) => (
          <FormTextField
            autoFocus={!isNew}
            isCode
            field={field}
            label={t('dependencies.constraint')}
            hint={t('dependencies.constraintHint')}
            formatError={getIssueMessage}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      </form.Field>
    </Dialog>
  );
}
