import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissingAssets } from '@/hooks/useAssetFiles';
import { listAssetCandidates } from '@/services/pubspec/assetFiles';
import { addAsset, removeAsset } from '@/services/pubspec/editPubspec';

import { FileEntryRow } from './FileEntryRow';
import { FilePicker } from './FilePicker';
import { ListSection } from './ListSection';
import type { ManifestSectionProps } from './ManifestSectionProps';

export function AssetSection({ project, pubspec: { assets }, onEdit }: ManifestSectionProps) {
  const { t } = useTranslation('manifest');
  const missingPaths = useMissingAssets(project, assets);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListSection
        title={t('assets.title')}
        addLabel={t('assets.addLabel')}
        emptyMessage={t('assets.empty')}
        onAdd={() => setIsPickerOpen(true)}
      >
        {assets.map((path, index) => (
          <FileEntryRow
            key={`${index}/${path}`}
            path={path}
            subtitle={path.endsWith('/') ? t('assets.wholeFolder') : undefined}
            isMissing={missingPaths.includes(path)}
            onRemove={() => onEdit((text) => removeAsset(text, index))}
          />
        ))}
      </ListSection>
      {isPickerOpen && (
        <FilePicker
          project={project}
          title={t('assets.addLabel')}
          emptyMessage={t('picker.emptyAssets')}
          listCandidates={listAssetCandidates}
          addedPaths={assets}
          onPick={(path) => {
            onEdit((text) => addAsset(text, path));
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
