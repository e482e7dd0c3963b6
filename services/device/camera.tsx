import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { type ComponentType, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { encodePhoto } from '../photo-encoding';
import type { LocalFile } from './file-store';

export interface ViewfinderHandle {
  /** Call it only after `onReady`. */
  takePhoto: () => Promise<LocalFile>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Camera {
  /** Asks the first time, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted CameraView');
      return encodePhoto((await cameraRef.current.takePictureAsync()).uri);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
