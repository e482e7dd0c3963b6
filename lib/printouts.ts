/** Returns the document number, which the server puts in the title of every printable page. */
export function parseDocumentNumber(html: string): string {
  return /<title>([\w-]+)<\/title>/.exec(html)?.[1] ?? '';
}
