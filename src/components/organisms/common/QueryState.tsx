import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonList } from '@/components/molecules/SkeletonList';
import { StateMessage } from '@/components/molecules/StateMessage';
import { useErrorMessage } from '@/hooks/useErrorMessage';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** A skeleton while the query loads, its error with Retry, or its data. */
export function QueryState<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.isPending) return <SkeletonList />;
  if (query.isError) {
    return (
      <StateMessage
        kind="error"
        title={t('loadFailed')}
        message={getErrorMessage(query.error)}
        onRetry={() => query.refetch()}
      />
    );
  }
  return children(query.data);
}
