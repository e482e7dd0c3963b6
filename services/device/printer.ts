import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { LocalFile } from './file-store';

/** In points. expo-print defaults to US Letter. iOS takes `margins`; Android takes the page's own `@page` margins. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 42, left: 34 } };
/** Android's WebView otherwise scales a document's text by the phone's font size setting. */
export const TEXT_ZOOM_PCT = 100;

export interface Printer {
  /** Prints `html` to an A4 PDF in the cache directory, replacing an earlier file called `fileName`. */
  printToPdf: (html: string, fileName: string) => Promise<LocalFile>;
}

export const printer: Printer = {
  async printToPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM_PCT });
    // The recipient sees the name of the file itself, and expo-print generates a random one.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri, name: fileName, type: 'application/pdf' };
  },
};
