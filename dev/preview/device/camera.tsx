import { useEffect, useImperativeHandle, useRef } from 'react';

import { garmentSwatches } from '@/lib/tokens';
import type { Camera, ViewfinderProps } from '@/services/device/camera';

const WIDTH_PIXELS = 900;
const HEIGHT_PIXELS = 1200;

function drawTestPattern(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  const stripeHeight = HEIGHT_PIXELS / garmentSwatches.length;
  garmentSwatches.forEach((swatch, index) => {
    context.fillStyle = swatch;
    context.fillRect(0, index * stripeHeight, WIDTH_PIXELS, HEIGHT_PIXELS);
  });
}

/** Shows and photographs a test pattern. */
function Viewfinder({ ref, onReady }: ViewfinderProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    if (canvasRef.current) drawTestPattern(canvasRef.current);
    onReady();
  }, [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({
      uri: canvasRef.current?.toDataURL('image/jpeg') ?? '',
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),
  }));
  return (
    <canvas ref={canvasRef} width={WIDTH_PIXELS} height={HEIGHT_PIXELS} style={{ width: '100%', height: '100%' }} />
  );
}

export const camera: Camera = { requestPermission: async () => true, Viewfinder };
