import {useImperativeHandle, useRef} from 'react';
import {Camera, CameraType, type CameraApi} from 'react-native-camera-kit';
import type {CameraViewProps} from '../types';
import {moveToTemporaryDirectory} from './fileSystem';

export function CameraView({ref, facing, isTorchOn, style}: CameraViewProps) {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('capturePhoto requires a mounted CameraView');
      }
      const {uri} = await cameraRef.current.capture();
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
