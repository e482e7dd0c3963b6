import { render, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { documentViewer } from '@/services/device/document-viewer';
import { printer } from '@/services/device/printer';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    move(destination: { uri: string }, options: object) {
      mockMove(this.uri, destination.uri, options);
    }
  },
}));
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

describe('printer', () => {
  it('prints on A4', async () => {
    await printer.printToPdf('<p>Invoice</p>', 'INV-0001.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>Invoice</p>', width: 595, height: 842 }),
    );
  });

  it('prints at 100% text zoom', async () => {
    await printer.printToPdf('<p>Invoice</p>', 'INV-0001.pdf');

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  it('renames the PDF, replacing an earlier copy', async () => {
    const file = await printer.printToPdf('<p>Invoice</p>', 'INV-0001.pdf');

    expect(mockMove).toHaveBeenLastCalledWith('file:///cache/Print/random.pdf', 'file:///cache/INV-0001.pdf', {
      overwrite: true,
    });
    expect(file).toEqual({ uri: 'file:///cache/INV-0001.pdf', name: 'INV-0001.pdf', type: 'application/pdf' });
  });
});

describe('documentViewer', () => {
  it('shows the HTML with scripts disabled', () => {
    render(<documentViewer.Page html="<p>Invoice</p>" label="INV-0001" backgroundColor="white" />);

    expect(screen.getByLabelText('INV-0001').props).toMatchObject({
      source: { html: '<p>Invoice</p>' },
      javaScriptEnabled: false,
    });
  });
});
