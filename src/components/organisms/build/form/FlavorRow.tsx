import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';

import type { BuildFormState } from './BuildFormState';
import { useOptionPickers } from './useOptionPickers';

type Props = { form: BuildFormState };

export function FlavorRow({ form }: Props) {
  const { t } = useTranslation('build');
  const { pickFlavor } = useOptionPickers(form);
  const value = form.options.flavor ?? t('form.noFlavor');
  return <Row icon={Layers} title={t('form.flavor')} value={value} hasChevron onPress={pickFlavor} />;
}
