import {act, screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {renderRegister} from '../../../test/registration';
import {failWithNetworkError, respondWithError} from '../../../test/renderApp';
import {signedOut} from '../../features/auth/authSlice';

async function pickPhotos(app, photoCount) {
  app.controls.queueGalleryPhotos(
    Array.from({length: photoCount}, (_, index) => `file:///${index}.jpg`),
  );
  await pressButton('Gallery');
}

describe('PhotoPicker', () => {
  test('returns from the camera with the photo after one shutter tap', async () => {
    await renderRegister();
    await pressButton('Camera');

    await pressButton('Take photo');

    expect(await screen.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('keeps the resized photo, not the original', async () => {
    const app = await renderRegister();
    app.device.photos.resize = async () => 'resized photo';

    await pickPhotos(app, 1);

    expect(app.controls.fileContents.get('file:///drafts/draft-1.jpg')).toBe('resized photo');
  });

  test('offers no camera or gallery at the limit', async () => {
    const app = await renderRegister();

    await pickPhotos(app, 6);

    await screen.findByLabelText('Photo 5, uploaded');
    expect(screen.getByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Camera')).toBeNull();
  });

  test('keeps the readable photos of a pick and reports the unreadable one', async () => {
    const app = await renderRegister();
    jest.spyOn(app.device.photos, 'resize').mockRejectedValueOnce(new Error('Cannot decode'));

    await pickPhotos(app, 2);

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be opened/);
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  });

  test('deletes the file of a removed photo', async () => {
    const app = await renderRegister();
    await pickPhotos(app, 1);

    await pressButton('Remove photo 1');

    expect(app.controls.fileContents.has('file:///drafts/draft-1.jpg')).toBe(false);
  });

  test('drops a photo that is picked after the session has ended', async () => {
    const app = await renderRegister();
    app.device.photos.pickFromGallery = async () => {
      app.store.dispatch(signedOut());
      return ['file:///private.jpg'];
    };

    await pressButton('Gallery');

    expect(app.store.getState().photoDrafts.photos).toEqual([]);
  });

  test('uploads one photo at a time', async () => {
    const app = await renderRegister();
    app.device.files.createUploadPart = () => new Promise(() => {});

    await pickPhotos(app, 2);

    expect(await screen.findByLabelText('Photo 1, uploading')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 2, waiting to upload')).toBeOnTheScreen();
  });

  test("names the server's reason for refusing a photo", async () => {
    const app = await renderRegister({
      responses: {'POST /media': respondWithError(413, 'media_too_large')},
    });

    await pickPhotos(app, 1);

    expect(await screen.findByRole('alert')).toHaveTextContent(/10 MB/);
  });

  test('retries a failed upload on reconnect', async () => {
    const app = await renderRegister({responses: {'POST /media': failWithNetworkError}});
    await pickPhotos(app, 1);
    await screen.findByLabelText(/^Photo 1, upload failed/);
    await act(async () => app.controls.setOnline(false));
    app.setResponse('POST /media', {key: 'key-1'});

    await act(async () => app.controls.setOnline(true));

    expect(await screen.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
  });

  test('retries a failed upload after a restart', async () => {
    const app = await renderRegister({responses: {'POST /media': failWithNetworkError}});
    await pickPhotos(app, 1);
    await screen.findByLabelText(/^Photo 1, upload failed/);
    await app.closeApp();

    await renderRegister({phone: app.phone});

    expect(await screen.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
  });
});
