import { useLocalSearchParams } from 'expo-router';

import { BuildLoader } from '@/components/organisms/build/BuildLoader';
import { BuildLog } from '@/components/organisms/build/log/BuildLog';

export default function BuildLogRoute() {
  const { buildId, action } = useLocalSearchParams<{ buildId: string; action?: string }>();
  return (
    <BuildLoader buildId={buildId}>
      {(record) => <BuildLog key={record.id} record={record} isInitiallySearching={action === 'search'} />}
    </BuildLoader>
  );
}
