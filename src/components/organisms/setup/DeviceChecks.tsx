import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cpu from 'lucide-react-native/icons/cpu';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MemoryStick from 'lucide-react-native/icons/memory-stick';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { type DeviceReport, MINIMUM_MEMORY_GB, RECOMMENDED_MEMORY_GB } from '@/services/setup/deviceReport';
import { formatBytes } from '@/utils/format';

type Props = { report: DeviceReport };

const resultIcons = { success: CircleCheck, warning: TriangleAlert, danger: CircleX };

export function DeviceChecks({ report }: Props) {
  const { t } = useTranslation('setup');
  const { isArm64, primaryAbi, memoryGb, freeBytes, toolBytes, shortfallBytes } = report;
  const isMemoryLow = memoryGb < MINIMUM_MEMORY_GB;
  const freeSize = formatBytes(freeBytes);

  function describeMemory(): string {
    if (isMemoryLow) return t('checks.memoryLow', { memoryGb });
    return t(memoryGb < RECOMMENDED_MEMORY_GB ? 'checks.memoryModest' : 'checks.memoryAmple', { memoryGb });
  }

  const checks = [
    {
      icon: Cpu,
      title: t('checks.processor'),
      subtitle: isArm64 ? t('checks.arm64') : t('checks.notArm64', { abi: primaryAbi }),
      result: isArm64 ? 'success' : 'danger',
    },
    {
      icon: MemoryStick,
      title: t('checks.memory'),
      subtitle: describeMemory(),
      result: isMemoryLow ? 'warning' : 'success',
    },
    {
      icon: HardDrive,
      title: t('checks.storage'),
      subtitle:
        toolBytes === null
          ? t('checks.free', { freeSize })
          : t('checks.freeAndNeeded', { freeSize, toolSize: formatBytes(toolBytes) }),
      result: shortfallBytes > 0 ? 'danger' : 'success',
    },
  ] as const;

  return (
    <RowGroup>
      {checks.map(({ result, ...row }) => (
        <Row
          key={row.title}
          {...row}
          subtitleColor={result === 'success' ? undefined : result}
          accessory={<Icon icon={resultIcons[result]} color={result} label={t(`checks.result.${result}`)} />}
        />
      ))}
    </RowGroup>
  );
}
