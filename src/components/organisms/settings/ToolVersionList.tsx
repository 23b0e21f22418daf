import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useServices } from '@/hooks/useServices';
import type { ToolVersions } from '@/platform/toolchain';

import { QueryState } from '../common/QueryState';
import { useCopyText } from '../common/useCopyText';
import { BUNDLED_TOOLS } from './bundledTools';

export function ToolVersionList() {
  const { t } = useTranslation('settings');
  const { toolchain } = useServices().platform;
  const copyText = useCopyText();
  const toolsQuery = useQuery({
    queryKey: ['storage', 'toolVersions'],
    queryFn: async () => listTools((await toolchain.getPayloadStatus()).installed?.toolVersions),
  });
  const summary = toolsQuery.data?.map(({ name, version }) => `${name} ${version}`).join('\n') ?? '';

  return (
    <Section
      title={t('about.tools')}
      accessory={
        <IconButton
          icon={Copy}
          size="small"
          label={t('about.copyVersions')}
          onPress={() => copyText(summary)}
        />
      }
    >
      <QueryState query={toolsQuery}>
        {(tools) => (
          <RowGroup>
            {tools.map(({ name, version }) => (
              <Row key={name} title={name} value={version} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}

function listTools(versions: ToolVersions | undefined) {
  return BUNDLED_TOOLS.flatMap(({ name, versionKey }) =>
    versions && versionKey ? [{ name, version: [versions[versionKey]].flat().join(', ') }] : [],
  );
}
