import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissingAssets } from '@/hooks/useAssetFiles';
import { listFontCandidates } from '@/services/pubspec/assetFiles';
import { addFontFile, removeFontFile } from '@/services/pubspec/editPubspec';

import { FileEntryRow } from './FileEntryRow';
import { FilePicker } from './FilePicker';
import { FontDialog } from './FontDialog';
import { ListSection } from './ListSection';
import type { ManifestSectionProps } from './ManifestSectionProps';

type AddStep = { kind: 'pickFile' } | { kind: 'describeFont'; asset: string };

export function FontSection({ project, pubspec, onEdit }: ManifestSectionProps) {
  const { t } = useTranslation('manifest');
  const entries = pubspec.fonts.flatMap(({ family, fonts }) => fonts.map((file) => ({ family, file })));
  const paths = entries.map(({ file }) => file.asset);
  const missingPaths = useMissingAssets(project, paths);
  const [addStep, setAddStep] = useState<AddStep | null>(null);
  return (
    <>
      <ListSection
        title={t('fonts.title')}
        addLabel={t('fonts.addLabel')}
        emptyMessage={t('fonts.empty')}
        onAdd={() => setAddStep({ kind: 'pickFile' })}
      >
        {entries.map(({ family, file }, index) => (
          <FileEntryRow
            key={`${index}/${file.asset}`}
            path={file.asset}
            title={[family, file.weight, file.style === 'italic' && t('fonts.italic')]
              .filter(Boolean)
              .join(' · ')}
            subtitle={file.asset}
            isMissing={missingPaths.includes(file.asset)}
            onRemove={() => onEdit((text) => removeFontFile(text, family, file))}
          />
        ))}
      </ListSection>
      {addStep?.kind === 'pickFile' && (
        <FilePicker
          project={project}
          title={t('fonts.addLabel')}
          emptyMessage={t('picker.emptyFonts')}
          listCandidates={listFontCandidates}
          addedPaths={paths}
          onPick={(asset) => setAddStep({ kind: 'describeFont', asset })}
          onClose={() => setAddStep(null)}
        />
      )}
      {addStep?.kind === 'describeFont' && (
        <FontDialog
          asset={addStep.asset}
          onSubmit={(family, file) => {
            onEdit((text) => addFontFile(text, family, file));
            setAddStep(null);
          }}
          onClose={() => setAddStep(null)}
        />
      )}
    </>
  );
}
