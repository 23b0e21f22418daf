import { runInNewContext } from 'node:vm';

import { render } from '@testing-library/react-native';

import { WebPreview } from './WebPreview';

interface CapturedWebViewProps {
  injectedJavaScript: string;
  injectedJavaScriptBeforeContentLoaded: string;
  onError: () => void;
  onMessage: (event: { nativeEvent: { data: string } }) => void;
  onRenderProcessGone: () => void;
  onShouldStartLoadWithRequest: (request: { url: string }) => boolean;
}

const mockWebView = jest.fn<null, [CapturedWebViewProps]>(() => null);
jest.mock('react-native-webview', () => ({ WebView: (props: CapturedWebViewProps) => mockWebView(props) }));

async function renderWebPreview() {
  const callbacks = { onConsoleMessage: jest.fn(), onPageLost: jest.fn() };
  await render(<WebPreview url="http://127.0.0.1:8080" accessibilityLabel="Preview" {...callbacks} />);
  const webView = mockWebView.mock.lastCall?.[0];
  if (!webView) throw new Error('WebView was not rendered');
  return { webView, ...callbacks };
}

/** Runs both injected scripts and then `pageScript`, as a page would. */
function runPage(webView: CapturedWebViewProps, pageScript: string) {
  const postMessage = (data: string) => webView.onMessage({ nativeEvent: { data } });
  runInNewContext(
    [webView.injectedJavaScriptBeforeContentLoaded, webView.injectedJavaScript, pageScript].join('\n'),
    {
      console: { log: jest.fn(), info: jest.fn(), warn: jest.fn(), error: jest.fn() },
      window: { addEventListener: jest.fn(), ReactNativeWebView: { postMessage } },
    },
  );
}

test.each([
  ['http://127.0.0.1:8080/#/settings', true],
  ['http://localhost:8080', true],
  ['https://example.com', false],
  ['http://127.0.0.1.example.com', false],
  ['http://127.0.0.1:80@example.com', false],
  ['file:///data/data/dev.pipit.ide/files', false],
  ['intent://scan', false],
])('answers a navigation to %s with %s', async (url, isAllowed) => {
  const { webView } = await renderWebPreview();

  expect(webView.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test('forwards each console call once, with its level', async () => {
  const { webView, onConsoleMessage } = await renderWebPreview();

  runPage(webView, 'console.log("count", 3); console.error("overflow");');

  expect(onConsoleMessage.mock.calls).toEqual([
    ['log', 'count 3'],
    ['error', 'overflow'],
  ]);
});

test('ignores other messages from the page', async () => {
  const { webView, onConsoleMessage } = await renderWebPreview();

  runPage(webView, 'window.ReactNativeWebView.postMessage("not JSON");');

  expect(onConsoleMessage).not.toHaveBeenCalled();
});

test.each(['onError', 'onRenderProcessGone'] as const)('reports a lost page after %s', async (eventName) => {
  const { webView, onPageLost } = await renderWebPreview();

  webView[eventName]();

  expect(onPageLost).toHaveBeenCalledTimes(1);
});
