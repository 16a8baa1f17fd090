import Papa from 'papaparse';
import {captureSharedFile} from './support/device';
import {expect, test} from './support/fixtures';
import {confirmHandover} from './support/handover';

const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);

test('acceptance check 11: exporting 5 delivered parcels gives a header and 5 rows', async ({
  app,
  api,
  server,
}) => {
  const codes = [];
  for (let index = 0; index < 5; index++) {
    const parcel = await api.registerParcel();
    await confirmHandover({api, server}, parcel, 'pickup');
    await confirmHandover({api, server}, parcel, 'collection');
    codes.push(parcel.code);
  }
  await app.goto('/account');
  await app.getByRole('button', {name: 'Export parcels'}).click();
  await app.getByRole('radio', {name: 'All', exact: true}).click();
  await expect(app.getByText('5 parcels')).toBeVisible();

  const {contents} = await captureSharedFile(app, () =>
    app.getByRole('button', {name: 'Export and share'}).click(),
  );

  expect([...contents.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(contents.toString(), {header: true, skipEmptyLines: true}).data).toMatchObject(
    codes.map(code => ({
      Code: code,
      Status: 'Delivered',
      Condition: 'Intact',
      Registered: TIMESTAMP,
      'Pickup confirmed': TIMESTAMP,
      'Collection confirmed': TIMESTAMP,
    })),
  );
});
