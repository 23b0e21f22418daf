import MemoryStick from 'lucide-react-native/icons/memory-stick';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { useDeviceReport } from '@/hooks/useDeviceReport';
import { MINIMUM_MEMORY_GB } from '@/services/setup/deviceReport';

/** Renders nothing on a device with enough memory. */
export function LowMemoryBanner() {
  const { t } = useTranslation('setup');
  const memoryGb = useDeviceReport().data?.memoryGb;
  if (memoryGb === undefined || memoryGb >= MINIMUM_MEMORY_GB) return null;
  return <Notice tone="warning" icon={MemoryStick} message={t('lowMemory', { memoryGb })} />;
}
