import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {getContents, storeFile} from '../../../test/mockFileSystem';
import {photos} from './photos';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));
jest.mock('@react-native-community/image-editor', () => ({cropImage: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('returns at most selectionLimit gallery photos', async () => {
  storeFile('/picker/1.jpg', 'first');
  storeFile('/picker/2.jpg', 'second');
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///picker/1.jpg'}, {uri: 'file:///picker/2.jpg'}],
  });

  expect((await photos.pickFromGallery(1)).map(getContents)).toEqual(['first']);
});

test('returns no photos when the gallery is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await photos.pickFromGallery(5)).toEqual([]);
});

test('rejects when the gallery fails', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(photos.pickFromGallery(5)).rejects.toThrow('errorCode others');
});

test('resizes the whole photo to a 1280 px JPEG at quality 0.7', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 3000, height: 4000});
  storeFile('/editor/small.jpg', 'resized');
  ImageEditor.cropImage.mockResolvedValue({uri: 'file:///editor/small.jpg'});

  expect(getContents(await photos.resize('file:///large.heic'))).toBe('resized');
  expect(ImageEditor.cropImage).toHaveBeenCalledWith('file:///large.heic', {
    offset: {x: 0, y: 0},
    size: {width: 3000, height: 4000},
    displaySize: {width: 960, height: 1280},
    format: 'jpeg',
    quality: 0.7,
  });
});
