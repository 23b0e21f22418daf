import { useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/atoms/Checkbox';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Stepper } from '@/components/molecules/Stepper';
import { Dialog } from '@/components/overlays/Dialog';
import { guessFont, REGULAR_FONT_WEIGHT } from '@/services/pubspec/assetFiles';
import { requiredTextSchema } from '@/services/pubspec/manifestFields';
import type { FontFile } from '@/services/pubspec/pubspec';

import { useIssueMessage } from './useIssueMessage';

type Props = { asset: string; onSubmit: (family: string, file: FontFile) => void; onClose: () => void };

export function FontDialog({ asset, onSubmit, onClose }: Props) {
  const { t } = useTranslation(['manifest', 'ui']);
  const getIssueMessage = useIssueMessage();
  const form = useForm({
    defaultValues: guessFont(asset),
    onSubmit: ({ value: { family, weight, isItalic } }) =>
      onSubmit(family.trim(), {
        asset,
        weight: weight === REGULAR_FONT_WEIGHT ? null : String(weight),
        style: isItalic ? 'italic' : null,
      }),
  });
  return (
    <Dialog
      title={t('fonts.addLabel')}
      message={asset}
      onClose={onClose}
      actions={[
        { label: t('add'), onPress: () => form.handleSubmit() },
        { label: t('ui:cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <form.Field name="family" validators={{ onChange: requiredTextSchema }}>
        {(field) => (
          <FormTextField
            isCode
            field={field}
            label={t('fonts.family')}
            hint={t('fonts.familyHint')}
            formatError={getIssueMessage}
          />
        )}
      </form.Field>
      <form.Field name="weight">
        {({ state, handleChange }) => (
          <RowGroup>
            <Row
              title={t('fonts.weight')}
              trailing={
                <Stepper
                  label={t('fonts.weight')}
                  value={state.value}
                  min={100}
                  max={900}
                  step={100}
                  onChange={handleChange}
                />
              }
            />
          </RowGroup>
        )}
      </form.Field>
      <form.Field name="isItalic">
        {({ state, handleChange }) => (
          <Checkbox label={t('fonts.italic')} value={state.value} onChange={handleChange} />
        )}
      </form.Field>
    </Dialog>
  );
}
