import { revalidateLogic, useForm } from '@tanstack/react-form';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormTextField } from '@/components/molecules/FormTextField';
import { Dialog } from '@/components/overlays/Dialog';
import { presentOverlay, useOverlayStore } from '@/components/overlays/overlayStore';
import type { GitIssue } from '@/services/git/gitInputs';

import { type Explanation, InfoButton } from './InfoButton';

type TextValues = Record<string, string>;

type Options<Values extends TextValues> = {
  title: string;
  message?: string;
  confirmLabel: string;
  schema: z.ZodType<Values, Values>;
  initialValues: Values;
  fields: (Omit<ComponentProps<typeof FormTextField>, 'field'> & { name: string })[];
  getExplanation: (values: Values) => Explanation;
};

/** Returns a function that asks for a few values in a dialog. It resolves to null when cancelled. */
export function useFormDialog() {
  const store = useOverlayStore();
  return <Values extends TextValues>(options: Options<Values>) =>
    presentOverlay<Values | null>(store, (close) => <FormDialog {...options} onClose={close} />);
}

type Props<Values extends TextValues> = Options<Values> & { onClose: (values: Values | null) => void };

function FormDialog<Values extends TextValues>({
  schema,
  fields,
  getExplanation,
  onClose,
  ...props
}: Props<Values>) {
  const { t } = useTranslation(['git', 'ui']);
  const defaultValues: TextValues = props.initialValues;
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onClose(schema.parse(value)),
  });
  const infoButton = (
    <form.Subscribe selector={({ values }) => values}>
      {(values) => <InfoButton {...getExplanation({ ...props.initialValues, ...values })} />}
    </form.Subscribe>
  );

  return (
    <Dialog
      title={props.title}
      message={props.message}
      onClose={() => onClose(null)}
      actions={[
        { label: props.confirmLabel, onPress: () => form.handleSubmit() },
        { label: t('ui:cancel'), variant: 'secondary', onPress: () => onClose(null) },
      ]}
    >
      {fields.map(({ name, ...textField }, index) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <FormTextField
              {...textField}
              field={field}
              formatError={(issue) => t(`issues.${issue as GitIssue}`)}
              trailing={index === fields.length - 1 ? infoButton : undefined}
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.Field>
      ))}
    </Dialog>
  );
}
