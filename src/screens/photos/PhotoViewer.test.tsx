import {act, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {createEvent, createParcel, PARCEL_ID} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const URL_ROUTE = 'GET /media/:key/url';
const signedUrls = {url: 'signed-photo', thumbnailUrl: 'signed-thumbnail', expiresInSeconds: 300};

async function openViewer(urlResponse) {
  const events = [createEvent({photoKeys: ['key-1', 'key-2']})];
  const app = await renderApp({
    initialUrl: `/parcels/${PARCEL_ID}`,
    responses: {'GET /parcels/:id': createParcel({events}), [URL_ROUTE]: urlResponse},
  });
  await pressButton('Open photo 1 of 2');
  return app;
}

function listImageUris() {
  return screen
    .queryAllByTestId('photo-image', {includeHiddenElements: true})
    .map(image => image.props.source.uri);
}

describe('PhotoViewer', () => {
  test('downloads only the full photo that is on screen', async () => {
    const {controls} = await openViewer(signedUrls);

    await waitFor(() => expect(listImageUris()).toContain('file:///cache/key-1'));
    expect(controls.fileContents.has('file:///cache/key-2')).toBe(false);
  });

  test('shares the Modal of the sheet that opens it', async () => {
    await renderApp({
      initialUrl: `/parcels/${PARCEL_ID}`,
      responses: {
        'GET /parcels/:id': createParcel({photoKeys: ['key-1']}),
        [URL_ROUTE]: signedUrls,
      },
    });
    await pressButton(/^Parcel details/);

    await pressButton('Open photo 1 of 1');

    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('moves to the next photo', async () => {
    await openViewer(signedUrls);

    await pressButton('Next photo');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    await waitFor(() => expect(listImageUris()).toContain('file:///cache/key-2'));
  });

  test('loads a failed photo on retry', async () => {
    const app = await openViewer(failWithNetworkError);
    await screen.findByText('This photo did not load.');
    app.setResponse(URL_ROUTE, signedUrls);

    await pressButton('Try again');

    await waitFor(() => expect(listImageUris()).toContain('file:///cache/key-1'));
  });

  test('loads a failed photo on reconnect', async () => {
    const app = await openViewer(failWithNetworkError);
    await act(async () => app.controls.setOnline(false));
    await screen.findByText(/not on this phone yet/);
    app.setResponse(URL_ROUTE, signedUrls);

    await act(async () => app.controls.setOnline(true));

    await waitFor(() => expect(listImageUris()).toContain('file:///cache/key-1'));
  });
});
