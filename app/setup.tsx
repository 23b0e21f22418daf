import { useStore } from 'zustand';

import { SetupActionBar } from '@/components/organisms/setup/SetupActionBar';
import { SetupComplete } from '@/components/organisms/setup/SetupComplete';
import { SetupOverview } from '@/components/organisms/setup/SetupOverview';
import { CenteredScreen } from '@/components/templates/CenteredScreen';
import { useServices } from '@/hooks/useServices';

export default function SetupScreen() {
  const isComplete = useStore(useServices().setup.store, (state) => state.isComplete);
  if (isComplete) return <SetupComplete />;
  return (
    <CenteredScreen actionBar={<SetupActionBar />}>
      <SetupOverview />
    </CenteredScreen>
  );
}
