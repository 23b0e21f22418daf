import { useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { EngineSurfaceProps, PlatformViews, WebPreviewProps } from '@/platform/preview';

import type { SurfaceChannel } from './createStandInEngine';

type FrameProps = { url: string | null; title: string; style?: StyleProp<ViewStyle> };

function AppFrame({ url, title, style }: FrameProps) {
  return (
    <View style={style}>
      {url !== null && (
        <iframe
          src={url}
          title={title}
          style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
        />
      )}
    </View>
  );
}

/** A browser tells a page nothing about a cross-origin frame, so the two callbacks are never called. */
function WebPreview({ url, accessibilityLabel, style }: WebPreviewProps) {
  return <AppFrame url={url} title={accessibilityLabel} style={style} />;
}

export function createBrowserViews(surfaceChannel: Promise<SurfaceChannel>): PlatformViews {
  function EngineSurface({ style }: EngineSurfaceProps) {
    const [url, setUrl] = useState<string | null>(null);
    useEffect(() => {
      void surfaceChannel.then((channel) => channel.getSurfaceUrl()).then(setUrl);
    }, []);
    return <AppFrame url={url} title="Engine preview" style={style} />;
  }

  return { EngineSurface, WebPreview };
}
