import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { attachmentStore } from '@/services/device/attachment-store';
import { filePicker } from '@/services/device/file-picker';
import { fileStore } from '@/services/device/file-store';
import { shareSheet } from '@/services/device/share-sheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/stock.csv', name: 'stock.csv', type: 'text/csv' };

describe('filePicker', () => {
  it('returns the picked file', async () => {
    const assets = [{ uri: FILE.uri, name: FILE.name, mimeType: FILE.type, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await filePicker.pickFile()).toEqual(FILE);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });
});

it('appends a file as a React Native form part', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  await fileStore.appendToFormData(formData, 'file', FILE);

  expect(append).toHaveBeenCalledWith('file', FILE);
});

it('shares a file with its MIME type', async () => {
  await shareSheet.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'text/csv', dialogTitle: 'stock.csv' });
});

describe('attachmentStore', () => {
  function writeCacheFile() {
    const file = new File(Paths.cache, 'photo.jpg');
    file.create({ overwrite: true });
    return file;
  }

  it('keeps a file after the system purges the cache', async () => {
    const cacheFile = writeCacheFile();

    await attachmentStore.save('photo-1', cacheFile.uri);
    cacheFile.delete();

    expect(await attachmentStore.getUri('photo-1')).toContain(Paths.document.uri);
  });

  it('has no URI for a removed file', async () => {
    await attachmentStore.save('photo-2', writeCacheFile().uri);

    await attachmentStore.remove('photo-2');

    expect(await attachmentStore.getUri('photo-2')).toBeNull();
  });
});
