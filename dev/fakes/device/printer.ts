import type { LocalFile } from '@/services/device/file-store';
import type { Printer } from '@/services/device/printer';

export class FakePrinter implements Printer {
  readonly pages: string[] = [];

  printToPdf = async (html: string, fileName: string): Promise<LocalFile> => {
    this.pages.push(html);
    return { uri: `file:///cache/${fileName}`, name: fileName, type: 'application/pdf' };
  };
}
