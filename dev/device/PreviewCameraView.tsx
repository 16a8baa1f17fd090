import {useImperativeHandle, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {CameraViewProps} from '../../src/device/types';
import {encodeJpeg} from './encodeJpeg';
import {getProductPicture, PORTRAIT} from './pictures';

let captureCount = 0;

export function PreviewCameraView({ref, facing, style}: CameraViewProps) {
  const [pictureIndex, setPictureIndex] = useState(captureCount);
  const uri = facing === 'front' ? PORTRAIT : getProductPicture(pictureIndex);

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      captureCount += 1;
      setPictureIndex(captureCount);
      return encodeJpeg(uri);
    },
  }));

  return (
    <View testID="camera-view" style={style}>
      <Image source={{uri}} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}
