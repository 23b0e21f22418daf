import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Input, verbatimInputProps } from '@/components/atoms/Input';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: Props) {
  const { t } = useTranslation('ui');
  return (
    <Input
      {...verbatimInputProps}
      {...props}
      role="searchbox"
      shape="pill"
      returnKeyType="search"
      placeholder={props.label}
      leading={<Icon icon={Search} color="textTertiary" />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} size="small" label={t('clear')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
