import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';

import type { BuildFormState } from './BuildFormState';
import { useOptionPickers } from './useOptionPickers';

type Props = { form: BuildFormState };

export function SigningKeyRow({ form }: Props) {
  const { t } = useTranslation('build');
  const { keys, pickKey } = useOptionPickers(form);
  const { mode, signingKeyId } = form.options;
  const noKeyLabel = mode === 'release' ? t('form.noKey') : t('form.debugKey');
  const value = signingKeyId === null ? noKeyLabel : keys.find(({ id }) => id === signingKeyId)?.alias;
  return <Row icon={KeyRound} title={t('form.signingKey')} value={value} hasChevron onPress={pickKey} />;
}
