import { WebView } from 'react-native-webview';

import type { ReportViewerProps } from '@/contexts/platformComponents';

/** iOS asks about the initial load too, and gives inline HTML this URL. */
const INLINE_HTML_URL = 'about:blank';

export function ReportWebView({ html, accessibilityLabel }: ReportViewerProps) {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside this list would bypass the handler below and open in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_HTML_URL}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
    />
  );
}
