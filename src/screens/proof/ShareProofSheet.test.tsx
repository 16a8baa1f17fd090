import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createParcel, PARCEL_ID} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {DownloadError} from '../../device/DownloadError';

const FILE = {uri: 'file:///proof.pdf', fileName: 'proof.pdf', mimeType: 'application/pdf'};

async function openSheet() {
  const app = await renderApp({
    initialUrl: `/parcels/${PARCEL_ID}`,
    responses: {'GET /parcels/:id': createParcel({availableActions: ['share_proof']})},
  });
  const download = jest.spyOn(app.device.files, 'downloadTemporary').mockResolvedValue(FILE);
  await pressButton('Share proof');
  return {...app, download};
}

test('shares the PDF in the chosen language', async () => {
  const {download, controls} = await openSheet();

  await userEvent.press(screen.getByRole('radio', {name: 'Kiswahili'}));
  await pressButton('Share PDF');

  await waitFor(() => expect(controls.log.sharedFiles).toMatchObject([FILE]));
  expect(download.mock.calls[0][0]).toMatchObject({
    url: `https://api.test/parcels/${PARCEL_ID}/proof?lang=sw`,
    fileName: 'Kabidhi-MWZ-7K4Q.pdf',
  });
});

test('closes without waiting for the share sheet', async () => {
  const {device} = await openSheet();
  const shareFile = jest
    .spyOn(device.shareSheet, 'shareFile')
    .mockReturnValue(new Promise(() => {}));

  await pressButton('Share PDF');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(screen.queryByText('Share PDF')).not.toBeOnTheScreen();
});

test('renews an expired access token and downloads again', async () => {
  const {download, controls, setResponse} = await openSheet();
  download.mockRejectedValueOnce(new DownloadError(401));
  setResponse('POST /auth/refresh', {accessToken: 'renewed-token', refreshToken: 'next-token'});

  await pressButton('Share PDF');

  await waitFor(() => expect(controls.log.sharedFiles).toHaveLength(1));
  expect(download.mock.calls[1][0].headers).toEqual({authorization: 'Bearer renewed-token'});
});

test.each([
  [new Error('No response'), /Can't reach server/],
  [new DownloadError(500), /Something went wrong on our side/],
  [new DownloadError(429), /Too many requests/],
])('explains the failure %s', async (error, expectedMessage) => {
  const {download} = await openSheet();
  download.mockRejectedValue(error);

  await pressButton('Share PDF');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('says so when the share sheet fails', async () => {
  const {device} = await openSheet();
  jest.spyOn(device.shareSheet, 'shareFile').mockRejectedValue(new Error('No activity'));

  await pressButton('Share PDF');

  expect(await screen.findByText("The PDF couldn't be shared. Try again.")).toBeOnTheScreen();
});

test('closing the sheet during the download shares nothing', async () => {
  const {download, controls} = await openSheet();
  let finishDownload;
  download.mockReturnValue(new Promise(resolve => (finishDownload = resolve)));
  await userEvent.press(screen.getByRole('button', {name: 'Share PDF'}));
  await screen.findByText('Preparing the PDF…');

  await pressButton('Close');
  await act(async () => finishDownload(FILE));

  expect(controls.log.sharedFiles).toEqual([]);
});

test('offline, it says that the proof needs a connection', async () => {
  const {controls} = await openSheet();

  await act(async () => controls.setOnline(false));

  expect(screen.getByText(/so it needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share PDF'})).toBeDisabled();
});
