import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncPress } from '@/components/atoms/useAsyncPress';
import { TextField } from '@/components/molecules/TextField';

import { Dialog } from './Dialog';

type FieldOptions = Pick<
  ComponentProps<typeof TextField>,
  'label' | 'hint' | 'placeholder' | 'isSecret' | 'isCode' | 'multiline' | 'keyboardType' | 'maxLength'
>;

export type PromptOptions = FieldOptions & {
  title: string;
  message?: string;
  initialValue?: string;
  confirmLabel?: string;
  /** Runs on submit. Returns the error to show, or nothing when `value` is valid. */
  validate?: (value: string) => string | null | undefined | Promise<string | null | undefined>;
};

type Props = PromptOptions & { onClose: (value: string | null) => void };

export function PromptDialog({
  title,
  message,
  initialValue = '',
  confirmLabel,
  validate,
  onClose,
  ...field
}: Props) {
  const { t } = useTranslation('ui');
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();
  const { isPending, handlePress } = useAsyncPress(submitValue, false);
  const cancel = () => onClose(null);

  async function submitValue() {
    const validationError = await validate?.(value);
    if (validationError) setError(validationError);
    else onClose(value);
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={cancel}
      actions={[
        { label: confirmLabel ?? t('ok'), isBusy: isPending, onPress: handlePress },
        { label: t('cancel'), variant: 'secondary', onPress: cancel },
      ]}
    >
      <TextField
        {...field}
        autoFocus
        value={value}
        error={error}
        onChangeText={(text) => {
          setValue(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void handlePress()}
      />
    </Dialog>
  );
}
