import { useLocalSearchParams } from 'expo-router';

import { BuildLoader } from '@/components/organisms/build/BuildLoader';
import { BuildDetails } from '@/components/organisms/build/details/BuildDetails';

export default function BuildRoute() {
  const { buildId } = useLocalSearchParams<{ buildId: string }>();
  return (
    <BuildLoader buildId={buildId}>
      {(record) => <BuildDetails key={record.id} record={record} />}
    </BuildLoader>
  );
}
