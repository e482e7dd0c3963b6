import { Text } from 'react-native';

import type { DocumentPageProps, DocumentViewer } from '@/services/device/document-viewer';

/** Shows the HTML source as text. */
export class FakeDocumentViewer implements DocumentViewer {
  Page = ({ html }: DocumentPageProps) => <Text>{html}</Text>;
}
