import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/organisms/common/NotFoundScreen';
import { QueryState } from '@/components/organisms/common/QueryState';
import { DetailScreen } from '@/components/templates/DetailScreen';

type Props<Data> = {
  /** Shown until the document has loaded. */
  title: string;
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
};

/** The loading, error and not-found screens of an editor that draws its own template. */
export function DocumentScreen<Data>({ title, query, children }: Props<Data>) {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <DetailScreen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </DetailScreen>
  );
}
