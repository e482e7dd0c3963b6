import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { connectivity } from '@/services/device/connectivity';
import { filePicker } from '@/services/device/file-picker';
import { fileStore } from '@/services/device/file-store';
import { shareSheet } from '@/services/device/share-sheet';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/stock.csv', name: 'stock.csv', type: 'text/csv' };

describe('connectivity', () => {
  it('probes the server instead of the default host', () => {
    connectivity.subscribe('https://seamport.test/health', () => {});

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://seamport.test/health', useNativeReachability: false }),
    );
  });

  it.each([
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])('maps isConnected %p and isInternetReachable %p to %p', (isConnected, isInternetReachable, expected) => {
    const onChange = jest.fn();
    connectivity.subscribe('https://seamport.test/health', onChange);

    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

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
