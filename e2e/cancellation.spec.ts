import {answerQuestion, selectAction} from './support/changes';
import {DAY_SECONDS} from './support/clock';
import {expect, test} from './support/fixtures';

async function requestCancellation(app, parcel) {
  await app.goto(`/parcels/${parcel.id}`);
  await selectAction(app, 'Request cancel');
  await app.getByRole('button', {name: 'Ask the buyer'}).click();
  await expect(app.getByText('48 h left')).toBeVisible();
}

test('acceptance check 7: NO leaves the status, with an event and a notification', async ({
  app,
  api,
  server,
  parcel,
}) => {
  await requestCancellation(app, parcel);

  await answerQuestion(server, parcel, 'NO');

  await expect(app.getByRole('heading', {name: "Waiting for the buyer's answer"})).toBeHidden();
  expect(await api.getParcel(parcel.id)).toMatchObject({
    status: 'registered',
    lastEventType: 'cancel_denied',
  });
  await app.getByRole('button', {name: 'Back'}).click();
  await app.getByRole('button', {name: '1 unread'}).click();
  await expect(
    app.getByRole('button', {name: `Unread, Buyer said no to cancelling, ${parcel.code}`}),
  ).toBeVisible();
});

test('YES cancels a parcel in transit and tells the carrier', async ({
  app,
  server,
  inTransitParcel: parcel,
}) => {
  await requestCancellation(app, parcel);

  await answerQuestion(server, parcel, 'ndiyo');

  await expect(app.getByRole('heading', {name: 'Cancelled by agreement'})).toBeVisible();
  expect(await server.waitForSms(parcel.carrierPhone, /cancelled/)).toContain(parcel.code);
});

test('an unanswered request expires after 48 hours', async ({app, server, parcel}) => {
  await requestCancellation(app, parcel);

  await server.advanceClock(2 * DAY_SECONDS);

  await expect(app.getByRole('list', {name: 'History'})).toContainText(
    'Cancellation request expired',
  );
  await expect(app.getByRole('heading', {name: 'Ready for the carrier'})).toBeVisible();
});

test('a developer answers as the buyer on the SMS inbox page', async ({
  page,
  api,
  server,
  parcel,
}) => {
  await page.goto(`${server.url}/dev`);
  await api.post(`/parcels/${parcel.id}/cancel-request`);
  const conversation = page.getByRole('article').filter({hasText: parcel.code});

  await conversation.getByRole('button', {name: 'YES'}).click();

  await expect(conversation.getByRole('listitem').first()).toContainText('is now cancelled');
});
