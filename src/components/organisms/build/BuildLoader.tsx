import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/templates/DetailScreen';
import { useBuild } from '@/hooks/useBuilds';
import type { BuildRecord } from '@/services/build/BuildRecord';

import { NotFoundScreen } from '../common/NotFoundScreen';
import { QueryState } from '../common/QueryState';

type Props = { buildId: string; children: (record: BuildRecord) => ReactNode };

/** Shows the screen for a build once its record is loaded, and a screen for loading, failure or absence. */
export function BuildLoader({ buildId, children }: Props) {
  const { t } = useTranslation('build');
  const query = useBuild(buildId);
  if (query.data === null) return <NotFoundScreen />;
  if (query.data) return children(query.data);
  return (
    <DetailScreen title={t('form.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </DetailScreen>
  );
}
