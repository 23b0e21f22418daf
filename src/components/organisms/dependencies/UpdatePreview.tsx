import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Checkbox } from '@/components/atoms/Checkbox';
import { Text } from '@/components/atoms/Text';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import type { PackageUpdate } from '@/services/dependencies/packageUpdates';

import { VersionChangeRow } from './VersionChangeRow';

type Props = {
  updates: PackageUpdate[];
  optInNames: string[];
  onChangeOptInNames: (names: string[]) => void;
};

export function UpdatePreview({ updates, optInNames, onChangeOptInNames }: Props) {
  const { t } = useTranslation('dependencies');
  const compatibleUpdates = updates.filter(({ isOptIn }) => !isOptIn);
  const optInUpdates = updates.filter(({ isOptIn }) => isOptIn);
  const majorBadge = <Badge tone="warning" label={t('update.major')} />;
  const selectUpdate = (name: string, isSelected: boolean) =>
    onChangeOptInNames(isSelected ? [...optInNames, name] : optInNames.filter((other) => other !== name));
  return (
    <>
      {compatibleUpdates.length > 0 && (
        <Section title={t('update.compatible')}>
          <RowGroup>
            {compatibleUpdates.map((update) => (
              <VersionChangeRow
                key={update.name}
                change={update}
                accessory={
                  optInNames.includes(update.name) ? (
                    <Badge label={t('update.replaced')} />
                  ) : (
                    update.isMajor && majorBadge
                  )
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {optInUpdates.length > 0 && (
        <Section title={t('update.optIn')}>
          <Text variant="caption" color="textTertiary">
            {t('update.optInHint')}
          </Text>
          <RowGroup>
            {optInUpdates.map((update) => (
              <VersionChangeRow
                key={update.name}
                change={update}
                accessory={update.isMajor && majorBadge}
                trailing={
                  <Checkbox
                    isLabelHidden
                    label={t('update.selectLabel', { name: update.name, toVersion: update.toVersion })}
                    value={optInNames.includes(update.name)}
                    onChange={(isSelected) => selectUpdate(update.name, isSelected)}
                  />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
