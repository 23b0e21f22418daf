import { View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { WebPreviewProps } from '../preview';
import { consoleForwardingScript, parseConsoleMessage } from './consoleForwarding';

const loopbackUrlPattern = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?([/?#]|$)/;
// The library opens a URL outside this list in the browser instead of asking onShouldStartLoadWithRequest.
const allOrigins = ['*'];

export function WebPreview({
  url,
  accessibilityLabel,
  onConsoleMessage,
  onPageLost,
  style,
}: WebPreviewProps) {
  const handleMessage = (event: WebViewMessageEvent) => {
    const message = parseConsoleMessage(event.nativeEvent.data);
    if (message) onConsoleMessage(message.level, message.text);
  };

  return (
    <View style={style}>
      <WebView
        source={{ uri: url }}
        accessibilityLabel={accessibilityLabel}
        originWhitelist={allOrigins}
        onShouldStartLoadWithRequest={(request) => loopbackUrlPattern.test(request.url)}
        setSupportMultipleWindows={false}
        // Android does not always run the first script, so the second installs the forwarding if it is missing.
        injectedJavaScriptBeforeContentLoaded={consoleForwardingScript}
        injectedJavaScript={consoleForwardingScript}
        onMessage={handleMessage}
        onError={() => onPageLost()}
        onRenderProcessGone={() => onPageLost()}
        nestedScrollEnabled
      />
    </View>
  );
}
