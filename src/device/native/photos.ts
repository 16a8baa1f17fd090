import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {fitPhotoSize, JPEG_QUALITY, MAX_PHOTO_EDGE_PX} from '../photoSize';
import type {Photos} from '../types';
import {moveToTemporaryDirectory} from './fileSystem';

export const photos: Photos = {
  async pickFromGallery(selectionLimit) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      maxWidth: MAX_PHOTO_EDGE_PX,
      maxHeight: MAX_PHOTO_EDGE_PX,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);
    }
    // Android's fallback picker ignores selectionLimit.
    const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, selectionLimit);
    return Promise.all(uris.map(moveToTemporaryDirectory));
  },

  async resize(uri) {
    // The camera reports its view's size on Android. Image.getSize applies the EXIF orientation.
    const size = await Image.getSize(uri);
    const resized = await ImageEditor.cropImage(uri, {
      offset: {x: 0, y: 0},
      size,
      displaySize: fitPhotoSize(size),
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    return moveToTemporaryDirectory(resized.uri);
  },
};
