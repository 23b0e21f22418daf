import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { FigureStrip } from '@/components/molecules/FigureStrip';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { routes } from '@/routes';
import { type BuildRecord, formatVersion } from '@/services/build/BuildRecord';
import { formatMegabytes } from '@/utils/format';

import { useBuildMenu } from '../useBuildMenu';
import { BuildActionBar } from './BuildActionBar';
import { BuildFacts } from './BuildFacts';
import { BuildHero } from './BuildHero';
import { FailureCard } from './FailureCard';
import { SizeCard } from './SizeCard';
import { StageList } from './StageList';

type Props = { record: BuildRecord };

export function FinishedBuild({ record }: Props) {
  const { t } = useTranslation('build');
  const openMenu = useBuildMenu({ onDeleted: leaveScreen });
  const { failure, sizeBytes, sizeBreakdown, gradleVersionOverride, stages } = record;
  const version = formatVersion(record);

  return (
    <DetailScreen
      title={t('title', { number: record.number })}
      actions={<IconButton icon={Ellipsis} label={t('details.menu')} onPress={() => void openMenu(record)} />}
      actionBar={<BuildActionBar record={record} />}
    >
      <BuildHero record={record} />
      {failure && <FailureCard record={record} failure={failure} />}
      {sizeBytes !== null && (
        <FigureStrip
          figures={[
            { label: t('details.version'), value: version },
            { label: t('form.mode'), value: t(`modes.${record.mode}`) },
            { label: t('form.format'), value: t(`shortFormats.${record.format}`) },
            { label: t('details.size'), value: formatMegabytes(sizeBytes) },
          ]}
        />
      )}
      {gradleVersionOverride && (
        <Notice
          tone="warning"
          title={t('details.versionOverride', { gradleVersion: formatVersion(gradleVersionOverride) })}
          message={t('details.versionOverrideHint', { version })}
        />
      )}
      <BuildFacts record={record} />
      {sizeBreakdown && <SizeCard record={record} breakdown={sizeBreakdown} />}
      {stages && stages.length > 0 && (
        <Section title={t('details.stages')}>
          <StageList finishedStages={stages} />
        </Section>
      )}
    </DetailScreen>
  );
}

function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace(routes.builds);
}
