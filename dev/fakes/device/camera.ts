import { useEffect, useImperativeHandle } from 'react';

import type { Camera, ViewfinderProps } from '@/services/device/camera';

function Viewfinder({ ref, onReady }: ViewfinderProps) {
  useEffect(onReady, [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: 'file:///cache/camera.jpg', name: 'photo.jpg', type: 'image/jpeg' }),
  }));
  return null;
}

export class FakeCamera implements Camera {
  isGranted = true;
  Viewfinder = Viewfinder;

  requestPermission = async (): Promise<boolean> => this.isGranted;
}
