import { useState } from 'react';
import { View } from 'react-native';

import type { DocumentPageProps, DocumentViewer } from '@/services/device/document-viewer';

/** The width in the documents' viewport tag, which an iframe ignores. */
const VIEWPORT_WIDTH = 842;

function IframePage({ html, label, backgroundColor }: DocumentPageProps) {
  const [size, setSize] = useState({ width: VIEWPORT_WIDTH, height: 0 });
  const scale = size.width / VIEWPORT_WIDTH;
  const frame = { width: VIEWPORT_WIDTH, height: size.height / scale, transform: `scale(${scale})` };
  return (
    <View
      style={{ flex: 1, overflow: 'hidden', backgroundColor }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <iframe
        title={label}
        srcDoc={html}
        style={{ ...frame, position: 'absolute', transformOrigin: '0 0', border: 0, colorScheme: 'light' }}
      />
    </View>
  );
}

export const documentViewer: DocumentViewer = { Page: IframePage };
