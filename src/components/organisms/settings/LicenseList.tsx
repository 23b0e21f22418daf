import { FlashList } from '@shopify/flash-list';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';

import { Icon } from '@/components/atoms/Icon';
import { Text } from '@/components/atoms/Text';
import { Row } from '@/components/molecules/Row';
import { RowGroupItem } from '@/components/molecules/RowGroupItem';
import { Sheet } from '@/components/overlays/Sheet';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/tokens';

import libraries from '../../../../assets/licenses.json';
import { useErrorToast } from '../common/useErrorToast';
import { BUNDLED_TOOLS } from './bundledTools';

/** An entry without a licence text opens its `url`. */
type Entry = { name: string; license: string; url: string; text?: string };

const ENTRIES: Entry[] = [
  ...BUNDLED_TOOLS,
  ...libraries.map((library) => ({ ...library, url: `https://www.npmjs.com/package/${library.name}` })),
];

export function LicenseList() {
  const { systemShell } = useServices().platform;
  const showError = useErrorToast();
  const [shownEntry, setShownEntry] = useState<Entry | null>(null);

  return (
    <>
      <FlashList
        data={ENTRIES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: spacing.xl }}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === ENTRIES.length - 1}>
            <Row
              title={item.name}
              subtitle={item.license}
              hasChevron={Boolean(item.text)}
              accessory={!item.text && <Icon icon={ExternalLink} size={18} color="textTertiary" />}
              onPress={() =>
                item.text ? setShownEntry(item) : systemShell.openUrl(item.url).catch(showError)
              }
            />
          </RowGroupItem>
        )}
      />
      {shownEntry && (
        <Sheet
          isOpen
          title={shownEntry.name}
          subtitle={shownEntry.license}
          onClose={() => setShownEntry(null)}
        >
          <Text variant="callout" color="textSecondary">
            {shownEntry.text}
          </Text>
        </Sheet>
      )}
    </>
  );
}
