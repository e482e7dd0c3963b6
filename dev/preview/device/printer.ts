import type { Printer } from '@/services/device/printer';

import { fileStore } from './file-store';

/** Returns a valid one-page A4 PDF that shows `text`, which must be ASCII without parentheses. */
function buildTextPdf(text: string): string {
  const content = `BT /F1 12 Tf 40 790 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}

/** A browser cannot print HTML to a file without a dialog, so the PDF only names the document. */
export const printer: Printer = {
  printToPdf(_html, fileName) {
    const pdf = buildTextPdf(`${fileName}: browser stand-in. On a phone, this file is the printed document.`);
    return fileStore.writeCacheFile(fileName, 'application/pdf', new TextEncoder().encode(pdf));
  },
};
