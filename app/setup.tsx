import { useStore } from 'zustand';

import { SetupComplete } from '@/components/organisms/setup/SetupComplete';
import { SetupOverview } from '@/components/organisms/setup/SetupOverview';
import { useServices } from '@/hooks/useServices';

export default function SetupScreen() {
  const isComplete = useStore(useServices().setup.store, (state) => state.isComplete);
  return isComplete ? <SetupComplete /> : <SetupOverview />;
}
