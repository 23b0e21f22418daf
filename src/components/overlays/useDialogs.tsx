import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonVariant } from '@/components/atoms/Button';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { presentOverlay, useOverlayStore } from './overlayStore';
import { PromptDialog, type PromptOptions } from './PromptDialog';

type AlertOptions = { title: string; message?: string; confirmLabel?: string };

type ChooseOptions<Value> = {
  title: string;
  message?: string;
  /** The first is primary and the others are secondary, unless `variant` is set. Cancel is appended. */
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

/** Each function resolves when its dialog closes. Cancelling gives `false` from `confirm`, otherwise `null`. */
export function useDialogs() {
  const { t } = useTranslation('ui');
  const store = useOverlayStore();

  return useMemo(
    () => ({
      confirm: (options: ConfirmOptions) =>
        presentOverlay<boolean>(store, (close) => <ConfirmDialog {...options} onClose={close} />),

      prompt: (options: PromptOptions) =>
        presentOverlay<string | null>(store, (close) => <PromptDialog {...options} onClose={close} />),

      alert: ({ confirmLabel = t('ok'), ...text }: AlertOptions): Promise<void> =>
        presentOverlay<undefined>(store, (close) => (
          <Dialog
            {...text}
            actions={[{ label: confirmLabel, onPress: () => close(undefined) }]}
            onClose={() => close(undefined)}
          />
        )),

      choose: <const Value,>({ choices, cancelLabel = t('cancel'), ...text }: ChooseOptions<Value>) =>
        presentOverlay<Value | null>(store, (close) => (
          <Dialog
            {...text}
            onClose={() => close(null)}
            actions={[
              ...choices.map(({ value, label, variant }, index) => ({
                label,
                variant: variant ?? (index === 0 ? 'primary' : 'secondary'),
                onPress: () => close(value),
              })),
              { label: cancelLabel, variant: 'ghost', onPress: () => close(null) },
            ]}
          />
        )),
    }),
    [store, t],
  );
}
