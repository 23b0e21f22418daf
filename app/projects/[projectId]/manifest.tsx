import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/molecules/StateMessage';
import { QueryState } from '@/components/organisms/common/QueryState';
import { ManifestEditor } from '@/components/organisms/manifest/ManifestEditor';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useManifestText } from '@/hooks/useManifestDraft';
import { useRouteProject } from '@/hooks/useRouteProject';
import { isPlatformError } from '@/platform/PlatformError';

export default function ManifestScreen() {
  const { t } = useTranslation('manifest');
  const project = useRouteProject();
  const query = useManifestText(project);
  // A refetch that fails keeps the last text, and so the draft.
  if (query.data !== undefined) return <ManifestEditor project={project} savedText={query.data} />;
  return (
    <DetailScreen title={t('title')} subtitle={project.name}>
      {isPlatformError(query.error, 'notFound') ? (
        <StateMessage icon={FileX} title={t('missingManifestTitle')} message={t('missingManifestMessage')} />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </DetailScreen>
  );
}
