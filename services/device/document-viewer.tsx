import type { ComponentType } from 'react';
import { WebView } from 'react-native-webview';

export interface DocumentPageProps {
  html: string;
  label: string;
  backgroundColor: string;
}

export interface DocumentViewer {
  /** Fills its parent with a printable page, fitted to the width. It takes HTML, as Android cannot show a PDF. */
  Page: ComponentType<DocumentPageProps>;
}

function WebViewPage({ html, label, backgroundColor }: DocumentPageProps) {
  // react-native-webview requires this originWhitelist for inline HTML.
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      style={{ backgroundColor }}
    />
  );
}

export const documentViewer: DocumentViewer = { Page: WebViewPage };
