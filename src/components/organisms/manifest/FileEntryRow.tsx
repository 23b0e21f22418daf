import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { Row } from '@/components/molecules/Row';

import { getAssetIcon } from './getAssetIcon';

type Props = {
  path: string;
  /** Defaults to `path`. */
  title?: string;
  subtitle?: string;
  isMissing: boolean;
  onRemove: () => void;
};

/** An asset or a font file that the manifest names. */
export function FileEntryRow({ path, title = path, subtitle, isMissing, onRemove }: Props) {
  const { t } = useTranslation('manifest');
  return (
    <Row
      icon={isMissing ? TriangleAlert : getAssetIcon(path)}
      iconTone={isMissing ? 'warning' : 'neutral'}
      title={title}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon={Trash2}
          size="small"
          color="textTertiary"
          label={t('removeLabel', { name: path })}
          onPress={onRemove}
        />
      }
    >
      {isMissing && (
        <Text variant="caption" color="warning">
          {t('missingFile')}
        </Text>
      )}
    </Row>
  );
}
