import {act, screen, userEvent} from '@testing-library/react-native';
import {createParcel, createParcelPage} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const PARCEL = createParcel();
const STICKER_URL = 'https://kabidhi.test/p/MWZ-7K4Q';

function renderScan({initialUrl = '/scan', cachedParcels = [], searchResults = [PARCEL]} = {}) {
  return renderApp({
    initialUrl,
    responses: {
      'GET /parcels': ({query}) => createParcelPage(query.search ? searchResults : cachedParcels),
      'GET /parcels/:id': PARCEL,
    },
  });
}

async function scanText(controls, text) {
  await screen.findByRole('button', {name: 'Turn the torch on'});
  await act(async () => controls.scanQrCode(text));
}

async function typeCode(text) {
  await pressButton('Type the code');
  await userEvent.paste(screen.getByLabelText('Parcel code'), text);
  await pressButton('Find parcel');
}

test('a sticker opens its parcel', async () => {
  const {controls} = await renderScan();

  await scanText(controls, STICKER_URL);

  expect(await screen.findByText('Ready for the carrier')).toBeOnTheScreen();
});

test('the sticker of a cached parcel opens it without a search', async () => {
  const {controls, setResponse} = await renderScan({cachedParcels: [PARCEL]});
  setResponse('GET /parcels', failWithNetworkError);

  await scanText(controls, STICKER_URL);

  expect(await screen.findByText('Ready for the carrier')).toBeOnTheScreen();
});

test('a foreign QR code has its own message', async () => {
  const {controls} = await renderScan();

  await scanText(controls, 'https://example.com/menu');

  expect(await screen.findByText('Not a Kabidhi sticker')).toBeOnTheScreen();
});

test("another seller's code has its own message", async () => {
  const {controls} = await renderScan({searchResults: []});

  await scanText(controls, STICKER_URL);

  expect(await screen.findByText('Not one of your parcels')).toBeOnTheScreen();
});

test('a failed lookup can be retried without scanning again', async () => {
  const {controls, setResponse} = await renderScan();
  setResponse('GET /parcels', failWithNetworkError);
  await scanText(controls, STICKER_URL);
  await screen.findByText("Couldn't look it up");
  setResponse('GET /parcels', createParcelPage([PARCEL]));

  await pressButton('Try again');

  expect(await screen.findByText('Ready for the carrier')).toBeOnTheScreen();
});

test.each([
  ['MWZ-7K4Q', 'The sticker matches'],
  ['ARU-H3XD', "The sticker doesn't match"],
])('checking a sticker against %s says "%s"', async (expectedCode, expectedTitle) => {
  const {controls} = await renderScan({initialUrl: `/scan?expectedCode=${expectedCode}`});

  await scanText(controls, STICKER_URL);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a code typed in lower case without a hyphen opens its parcel', async () => {
  await renderScan();

  await typeCode('mwz 7k4q');

  expect(await screen.findByText('Ready for the carrier')).toBeOnTheScreen();
});

test('an incomplete code is refused beside its field', async () => {
  await renderScan();

  await typeCode('MWZ-7K');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A code has 3 letters and then 4 characters, like MWZ-\u20607K4Q.',
  );
});

test('a blocked camera offers the system settings and manual entry', async () => {
  const {controls} = await renderScan({initialUrl: '/', cachedParcels: [PARCEL]});
  controls.setPermission('camera', 'blocked');

  await pressButton('Scan sticker');

  expect(await screen.findByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Type the code'})).toBeOnTheScreen();
});
