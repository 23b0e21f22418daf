import type { ComponentProps } from 'react';

import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Row } from '@/components/molecules/Row';
import type { VersionChange } from '@/services/dependencies/lockFile';

import { PackageTitle } from './PackageTitle';

type Props = Pick<ComponentProps<typeof Row>, 'accessory' | 'trailing'> & { change: VersionChange };

export function VersionChangeRow({ change: { name, fromVersion, toVersion }, ...row }: Props) {
  return (
    <Row
      {...row}
      leading={<ProjectAvatar name={name} size={38} />}
      title={<PackageTitle name={name} />}
      subtitle={`${fromVersion} → ${toVersion}`}
    />
  );
}
