import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {createExportRow} from '../../../test/planFixtures';
import {failWithNetworkError, renderApp} from '../../../test/renderApp';

const FIRST_PAGE = {items: [createExportRow({code: 'MWZ-7K4Q'})], nextCursor: '1'};
const LAST_PAGE = {items: [createExportRow({code: 'ARU-H3XD'})], nextCursor: null};

async function renderExport(respondWithLastPage = () => LAST_PAGE) {
  const app = await renderApp({
    initialUrl: '/account/export',
    responses: {
      'GET /export/count': {rowCount: 2},
      'GET /export': ({query}) => (query.cursor === '1' ? respondWithLastPage() : FIRST_PAGE),
    },
  });
  await screen.findByText('2 parcels');
  return app;
}

async function readSharedCodes({log, fileContents}) {
  await waitFor(() => expect(log.sharedFiles).toHaveLength(1));
  return fileContents
    .get(log.sharedFiles[0].uri)
    .split('\r\n')
    .slice(1, -1)
    .map(line => line.split(',')[0]);
}

test('every page goes into one shared file', async () => {
  const {controls} = await renderExport();

  await pressButton('Export and share');

  expect(await readSharedCodes(controls)).toEqual(['MWZ-7K4Q', 'ARU-H3XD']);
});

test('an interrupted export resumes at the page that failed', async () => {
  const respond = jest.fn(() => LAST_PAGE).mockImplementationOnce(failWithNetworkError);
  const {controls, getRequests} = await renderExport(respond);
  await pressButton('Export and share');
  await screen.findByRole('alert');

  await pressButton('Export and share');

  expect(await readSharedCodes(controls)).toEqual(['MWZ-7K4Q', 'ARU-H3XD']);
  expect(getRequests('GET /export').map(({query}) => query.cursor)).toEqual(['0', '1', '1']);
});

test('a stopped export shares nothing', async () => {
  let resolveLastPage;
  const lastPage = new Promise(resolve => (resolveLastPage = resolve));
  const {controls} = await renderExport(() => lastPage);
  // Unlike `pressButton`, this does not wait for the export to end.
  await userEvent.press(screen.getByRole('button', {name: 'Export and share'}));
  await screen.findByText('1 of 2 parcels');

  await pressButton('Stop');
  await act(async () => resolveLastPage(LAST_PAGE));

  expect(screen.getByRole('button', {name: 'Export and share'})).toBeEnabled();
  expect(controls.log.sharedFiles).toEqual([]);
});

test('an empty range says so and cannot be exported', async () => {
  const {setResponse} = await renderExport();
  setResponse('GET /export/count', {rowCount: 0});

  await userEvent.press(screen.getByRole('radio', {name: 'Last month'}));

  expect(await screen.findByText('No parcels in these dates')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export and share'})).toBeDisabled();
});

test('an account without parcels has no export button', async () => {
  const {setResponse} = await renderExport();
  setResponse('GET /export/count', {rowCount: 0});

  await userEvent.press(screen.getByRole('radio', {name: 'All'}));

  await screen.findByText('Nothing to export yet');
  expect(screen.queryByRole('button', {name: 'Export and share'})).toBeNull();
});

test('an account without parcels leads to Register', async () => {
  const {setResponse} = await renderExport();
  setResponse('GET /export/count', {rowCount: 0});
  await userEvent.press(screen.getByRole('radio', {name: 'All'}));

  await pressButton('Register a parcel');

  expect(await screen.findByLabelText('What is inside')).toBeOnTheScreen();
});

test('an end date before the start date moves the start date', async () => {
  const {getRequests} = await renderExport();
  await userEvent.press(screen.getByRole('radio', {name: 'Choose dates'}));
  await pressButton(/^To,/);

  fireEvent.changeText(screen.getByTestId('date-picker-input'), '2024-05-20');
  await userEvent.press(screen.getByTestId('date-picker-confirm'));

  await screen.findByText('20 May 2024 – 20 May 2024');
  expect(getRequests('GET /export/count').at(-1).query).toEqual({
    fromDate: '2024-05-20',
    toDate: '2024-05-20',
  });
});
