import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/TextField';

import { Dialog } from './Dialog';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Text that the user must type to enable the confirm button. */
  requiredText?: string;
};

type Props = ConfirmOptions & { onClose: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  requiredText,
  onClose,
}: Props) {
  const { t } = useTranslation('ui');
  const [typedText, setTypedText] = useState('');
  const cancel = () => onClose(false);
  return (
    <Dialog
      title={title}
      message={message}
      onClose={cancel}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          isDisabled: requiredText !== undefined && typedText.trim() !== requiredText.trim(),
          onPress: () => onClose(true),
        },
        { label: cancelLabel ?? t('cancel'), variant: 'secondary', onPress: cancel },
      ]}
    >
      {requiredText !== undefined && (
        <TextField
          isCode
          label={t('typeToConfirm', { text: requiredText })}
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
    </Dialog>
  );
}
