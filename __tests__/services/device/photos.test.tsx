import { render } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { camera, type ViewfinderHandle } from '@/services/device/camera';
import { photoLibrary } from '@/services/device/photo-library';
import { encodePhoto } from '@/services/photo-encoding';

const mockResize = jest.fn();
const mockImageSize = { width: 0, height: 0 };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: () => {},
      renderAsync: async () => ({
        ...mockImageSize,
        release: () => {},
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'file:///capture' });
    override render = () => null;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) } };
});

beforeEach(() => mockResize.mockClear());

describe('encodePhoto', () => {
  it.each([
    [{ width: 4032, height: 3024 }, [[{ width: 1600 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 1600 }]]],
    [{ width: 800, height: 600 }, []],
  ])('fits the longer side of %j into 1,600 pixels', async (size, expectedCalls) => {
    Object.assign(mockImageSize, size);

    await encodePhoto('file:///photo');

    expect(mockResize.mock.calls).toEqual(expectedCalls);
  });
});

describe('camera', () => {
  it('reports a denied permission', async () => {
    expect(await camera.requestPermission()).toBe(false);
  });

  it('returns the capture as a JPEG', async () => {
    const ref = createRef<ViewfinderHandle>();
    render(<camera.Viewfinder ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

    expect(await ref.current?.takePhoto()).toMatchObject({ uri: 'file:///capture.jpeg', type: 'image/jpeg' });
  });
});

describe('photo library', () => {
  it('is blocked by a denied permission only on iOS', async () => {
    expect(await photoLibrary.requestPermission()).toBe(Platform.OS !== 'ios');
  });

  it('returns no photos when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhotos(12)).toEqual([]);
  });

  it('converts at most maxCount photos to JPEG', async () => {
    const assets = ['a', 'b', 'c'].map((name) => ({ uri: `file:///${name}.heic`, width: 10, height: 10 }));
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    const files = await photoLibrary.pickPhotos(2);

    expect(files.map((file) => file.uri)).toEqual(['file:///a.heic.jpeg', 'file:///b.heic.jpeg']);
  });
});
