/** Fills its parent with a web page. Change its `key` to reload. */
export interface WebViewProps {
  url: string;
  /** Decides every navigation, including redirects. A refused URL is not passed to another app. */
  shouldLoadUrl(url: string): boolean;
  onNavigate(url: string): void;
  onLoadEnd(): void;
  onError(): void;
}
