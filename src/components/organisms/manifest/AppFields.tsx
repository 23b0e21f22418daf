import { useTranslation } from 'react-i18next';

import { FigureStrip } from '@/components/molecules/FigureStrip';
import { TextField } from '@/components/molecules/TextField';
import {
  type FieldValues,
  findFieldIssue,
  getFieldValue,
  type ManifestField,
} from '@/services/pubspec/manifestFields';
import type { Pubspec } from '@/services/pubspec/pubspec';
import { getAppVersion } from '@/services/pubspec/versions';

import { useIssueMessage } from './useIssueMessage';

type Props = {
  pubspec: Pubspec;
  values: FieldValues;
  onChange: (field: ManifestField, value: string) => void;
};

export function AppFields({ pubspec, values, onChange }: Props) {
  const { t } = useTranslation('manifest');
  const getIssueMessage = useIssueMessage();

  function bindField(field: ManifestField) {
    const value = values[field] ?? getFieldValue(pubspec, field);
    const issue = findFieldIssue(field, value);
    return {
      label: t(`about.${field}`),
      value,
      error: issue && getIssueMessage(issue),
      onChangeText: (text: string) => onChange(field, text),
    };
  }

  const name = bindField('name');
  const version = bindField('version');
  const { versionName, versionCode } = getAppVersion(version.value.trim());
  return (
    <>
      <TextField
        {...name}
        isCode
        hint={name.value.trim() === pubspec.name ? undefined : t('about.nameHint', { name: pubspec.name })}
      />
      <TextField {...bindField('description')} multiline />
      <TextField {...version} isCode />
      <FigureStrip
        figures={[
          { label: t('about.versionName'), value: version.error ? '–' : versionName },
          { label: t('about.versionCode'), value: version.error ? '–' : String(versionCode) },
        ]}
      />
      <TextField {...bindField('sdkConstraint')} isCode hint={t('about.sdkHint')} />
    </>
  );
}
