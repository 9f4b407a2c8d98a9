import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../services/webView';

// The library hands a URL outside this list to another app without asking shouldLoadUrl.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  url,
  shouldLoadUrl,
  onNavigate,
  onLoadEnd,
  onError,
}: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      // Android would open target="_blank" links in the system browser.
      setSupportMultipleWindows={false}
      // A page must not inherit the app's camera permission. On Android patches/ enforces this.
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onNavigationStateChange={state => onNavigate(state.url)}
      onLoadEnd={() => onLoadEnd()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
