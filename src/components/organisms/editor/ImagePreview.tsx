import { useQuery } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { basename } from 'pathe';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useServices } from '@/hooks/useServices';
import type { FileSystem } from '@/platform/fileSystem';
import { EditorError } from '@/services/editor/EditorError';
import type { ImageContent } from '@/services/editor/readFileContent';
import { createStyles } from '@/theme/createStyles';
import { formatBytes } from '@/utils/format';

type Props = { path: string; image: ImageContent };

export function ImagePreview({ path, image }: Props) {
  const { t } = useTranslation('editor');
  const { fileSystem } = useServices().platform;
  const styles = useStyles();
  const query = useQuery({
    queryKey: ['editorImage', path, image],
    queryFn: () => loadImage(fileSystem, path, image.mimeType),
    gcTime: 0,
  });

  return (
    <View style={styles.container}>
      <QueryState query={query}>
        {({ uri, width, height }) => (
          <>
            <View style={styles.stage}>
              <Image
                accessible
                aria-label={basename(path)}
                source={{ uri }}
                resizeMode="contain"
                style={[styles.image, { maxWidth: width, maxHeight: height }]}
              />
            </View>
            <Text variant="caption" color="textTertiary" align="center">
              {t('imageDetails', { width, height, size: formatBytes(image.sizeBytes) })}
            </Text>
          </>
        )}
      </QueryState>
    </View>
  );
}

async function loadImage(fileSystem: FileSystem, path: string, mimeType: string) {
  const uri = `data:${mimeType};base64,${Buffer.from(await fileSystem.readBytes(path)).toString('base64')}`;
  return new Promise<{ uri: string; width: number; height: number }>((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      () => reject(new EditorError('imageDamaged', `${path} cannot be decoded as ${mimeType}`, path)),
    );
  });
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, gap: spacing.md, padding: spacing.screen },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  image: { width: '100%', height: '100%' },
}));
