import {useImperativeHandle, useRef} from 'react';
import {Camera, CameraType, type CameraApi} from 'react-native-camera-kit';
import type {CameraViewProps} from '../types';
import {moveToTemporaryDirectory} from './fileSystem';

const CAPTURE_TIMEOUT_MS = 8000;

/** On Android, a capture that starts before the camera has opened never settles. */
function captureWithTimeout(camera: CameraApi): Promise<{uri: string}> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Camera capture timed out after ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    camera
      .capture()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function CameraView({ref, facing, isTorchOn, style}: CameraViewProps) {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('capturePhoto requires a mounted CameraView');
      }
      const {uri} = await captureWithTimeout(cameraRef.current);
      return moveToTemporaryDirectory(uri);
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      cameraType={facing === 'front' ? CameraType.Front : CameraType.Back}
      torchMode={isTorchOn ? 'on' : 'off'}
      resizeMode="cover"
      style={style}
    />
  );
}
