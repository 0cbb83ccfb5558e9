import { useMemo, useReducer } from 'react';
import { Platform } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { ArticleViewProps } from '../services/device/articleView';

// A URL outside this list would bypass `onShouldStartLoadWithRequest` and open in another app.
const ALL_ORIGINS = ['*'];

export function ArticleView({
  html,
  baseUrl,
  backgroundColor,
  onLinkPress,
}: ArticleViewProps) {
  const source = useMemo(() => ({ html, baseUrl }), [html, baseUrl]);
  // The view stays blank after the system ends its renderer process, until it is remounted.
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);

  function handleLoadRequest({ url, navigationType }: WebViewNavigation) {
    // Android asks only about links. iOS also asks about the document itself.
    if (Platform.OS === 'ios' && navigationType !== 'click') {
      return url === baseUrl || url === `${baseUrl}/`;
    }
    onLinkPress(url);
    return false;
  }

  return (
    <WebView
      key={mountCount}
      source={source}
      style={{ backgroundColor }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      onRenderProcessGone={remount}
      onContentProcessDidTerminate={remount}
    />
  );
}
