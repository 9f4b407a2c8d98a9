import type { WebViewProps } from '@okolo/mobile/src/services/webView';

/** A frame reports no navigation or error, and many sites refuse to load in one. */
export function FrameWebView({ url, onLoadEnd }: WebViewProps) {
  return (
    <iframe
      title={url}
      src={url}
      sandbox="allow-scripts allow-forms"
      onLoad={onLoadEnd}
      style={{ flex: 1, border: 0 }}
    />
  );
}
