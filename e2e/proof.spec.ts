import {selectAction} from './support/changes';
import {captureSharedFile} from './support/device';
import {expect, test} from './support/fixtures';

test('the proof is shared as a PDF from the receipt', async ({app, inTransitParcel: parcel}) => {
  await app.goto(`/parcels/${parcel.id}/receipt/${parcel.events.at(-1).id}`);
  await app.getByRole('button', {name: 'Share proof'}).click();

  const file = await captureSharedFile(app, () =>
    app.getByRole('button', {name: 'Share PDF'}).click(),
  );

  expect(file.fileName).toBe(`Kabidhi-${parcel.code}.pdf`);
  expect(file.contents.toString('latin1')).toMatch(/^%PDF-[^]*\/Lang \(en\)/);
});

test('the proof is shared in Swahili from the detail screen', async ({app, parcel}) => {
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Share proof');
  await app.getByRole('radio', {name: 'Kiswahili'}).click();

  const file = await captureSharedFile(app, () =>
    app.getByRole('button', {name: 'Share PDF'}).click(),
  );

  expect(file.contents.toString('latin1')).toMatch(/^%PDF-[^]*\/Lang \(sw\)/);
});
