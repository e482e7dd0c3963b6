import type { App } from './app';

/** Presses `buttonLabel` and answers the file picker with a CSV file of `lines`. */
export async function chooseCsvFile(app: App, buttonLabel: string, name: string, lines: string[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonLabel);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
