import { useLocalSearchParams } from 'expo-router';

import { NewKeyForm } from '@/components/organisms/signing/NewKeyForm';

export default function NewKeyScreen() {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  return <NewKeyForm projectId={projectId} />;
}
