import {act, screen, waitFor} from '@testing-library/react-native';
import {pressButton, runAndRender} from '../../../test/interactions';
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

    expect(await screen.findByLabelText('Photo 1, uploading, 0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 2, waiting to upload')).toBeOnTheScreen();
  });

  describe('during an upload', () => {
    async function startUpload() {
      const app = await renderRegister({responses: {'POST /media': () => new Promise(() => {})}});
      await pickPhotos(app, 1);
      // The tile shows 0% before the request, and so its timeout, has started.
      await waitFor(() => expect(app.getRequests('POST /media')).toHaveLength(1));
      return app;
    }

    test('shows the progress on the tile', async () => {
      const app = await startUpload();

      await runAndRender(() => app.reportUploadProgress(0.425));

      expect(screen.getByLabelText('Photo 1, uploading, 42%')).toHaveTextContent('42%');
    });

    test('writes no progress to storage', async () => {
      const app = await startUpload();
      await runAndRender(app.persistor.flush);
      const setItem = jest.spyOn(app.device.storage, 'setItem');

      await runAndRender(() => app.reportUploadProgress(0.5));

      expect(setItem).not.toHaveBeenCalled();
    });

    test('starts the next photo at once when this one is removed', async () => {
      const app = await startUpload();
      app.setResponse('POST /media', {key: 'key-2'});
      await pickPhotos(app, 1);

      await pressButton('Remove photo 1');

      expect(await screen.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).toBeNull();
    });

    test('fails after the 90 s timeout', async () => {
      await startUpload();

      await runAndRender(() => jest.advanceTimersByTimeAsync(90_000));

      expect(screen.getByLabelText(/^Photo 1, upload failed/)).toBeOnTheScreen();
    });

    test('starts a retry at 0%', async () => {
      const app = await startUpload();
      await runAndRender(() => app.reportUploadProgress(0.5));
      await runAndRender(() => jest.advanceTimersByTimeAsync(90_000));

      await pressButton(/^Photo 1, upload failed/);

      expect(screen.getByLabelText('Photo 1, uploading, 0%')).toBeOnTheScreen();
    });
  });

  test('repeats an upload with a renewed access token', async () => {
    const respondToUpload = ({authorization}) =>
      authorization === 'Bearer access-2'
        ? {key: 'key-1'}
        : respondWithError(401, 'unauthorized')();
    const app = await renderRegister({responses: {'POST /media': respondToUpload}});

    await pickPhotos(app, 1);

    expect(await screen.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
    expect(app.getRequests('POST /media')).toHaveLength(2);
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
