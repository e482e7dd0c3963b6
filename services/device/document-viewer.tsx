import type { ComponentType } from 'react';
import { WebView } from 'react-native-webview';

import { TEXT_ZOOM_PCT } from './printer';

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
      textZoom={TEXT_ZOOM_PCT}
      style={{ backgroundColor }}
    />
  );
}

export const documentViewer: DocumentViewer = { Page: WebViewPage };
