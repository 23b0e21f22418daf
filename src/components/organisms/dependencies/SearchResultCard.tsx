import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Skeleton } from '@/components/atoms/Skeleton';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useRegistryPackage } from '@/hooks/useRegistry';

import { PackageTitle } from './PackageTitle';

type Props = { name: string; isAdded: boolean; isBusy: boolean; onOpen: () => void; onAdd: () => unknown };

export function SearchResultCard({ name, isAdded, isBusy, onOpen, onAdd }: Props) {
  const { t } = useTranslation('dependencies');
  const { data, isPending, isError } = useRegistryPackage(name);
  return (
    <RowGroup>
      <Row
        leading={<ProjectAvatar name={name} size={44} />}
        title={<PackageTitle name={name} version={data?.latestVersion} />}
        subtitle={isError ? t('search.detailsUnavailable') : data?.description}
        numberOfLines={2}
        onPress={onOpen}
        trailing={
          isAdded ? (
            <Badge tone="success" icon={Check} label={t('search.added')} />
          ) : (
            <Button
              size="small"
              label={t('search.add')}
              accessibilityLabel={t('search.addLabel', { name })}
              isDisabled={isBusy}
              onPress={onAdd}
            />
          )
        }
      >
        {isPending ? (
          <Skeleton width="80%" height={12} />
        ) : (
          data?.isDiscontinued && <Badge tone="warning" label={t('search.discontinued')} />
        )}
      </Row>
    </RowGroup>
  );
}
