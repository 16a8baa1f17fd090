import {render} from '@testing-library/react-native';
import {createRef, useImperativeHandle} from 'react';
import {Camera} from 'react-native-camera-kit';
import {storedFiles, storeFile} from '../../../test/mockFileSystem';
import {CameraView} from './CameraView';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/mockFileSystem'));
jest.mock('react-native-camera-kit', () => ({
  CameraType: {Front: 'front', Back: 'back'},
  Camera: jest.fn(),
}));

const capture = jest.fn(async () => ({uri: 'file:///caches/ckcap.jpg'}));
Camera.mockImplementation(function MockCamera({ref}) {
  useImperativeHandle(ref, () => ({capture}));
  return null;
});

test('moves a captured photo to the directory that sign-out deletes', async () => {
  const ref = createRef();
  storeFile('/caches/ckcap.jpg', 'pixels');
  render(<CameraView ref={ref} facing="back" />);

  const uri = await ref.current.capturePhoto();

  expect(uri).toMatch(/^file:\/\/\/caches\/temporary\/[\w-]+\/ckcap\.jpg$/);
  expect(storedFiles.has('/caches/ckcap.jpg')).toBe(false);
});

test('rejects a capture that the camera never answers', async () => {
  jest.useFakeTimers();
  const ref = createRef();
  capture.mockReturnValueOnce(new Promise(() => {}));
  render(<CameraView ref={ref} facing="back" />);

  const photo = ref.current.capturePhoto();
  jest.advanceTimersByTime(8000);

  await expect(photo).rejects.toThrow('Camera capture timed out after 8000 ms');
});

test('uses the front camera for a selfie', () => {
  render(<CameraView ref={createRef()} facing="front" />);

  expect(Camera.mock.lastCall[0].cameraType).toBe('front');
});
