import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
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
  const isFocused = useIsFocused();
  const webViewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's Back button navigates the page history before it closes the screen.
  useEffect(() => {
    if (!canGoBack || !isFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack, isFocused]);

  return (
    <WebView
      ref={webViewRef}
      // Release builds forbid plain HTTP, and nearly every site also serves HTTPS.
      source={{ uri: url.replace(/^http:/i, 'https:') }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => shouldLoadUrl(request.url)}
      // Android would open target="_blank" links in the system browser.
      setSupportMultipleWindows={false}
      // A page must not inherit the app's camera permission. On Android patches/ enforces this.
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onNavigationStateChange={state => {
        setCanGoBack(state.canGoBack);
        onNavigate(state.url);
      }}
      onLoadEnd={() => onLoadEnd()}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
