import {PARCEL_ID} from '../../../test/fixtures';
import {createInboxItem, ITEM_DATA} from '../../../test/inboxFixtures';
import {i18n} from '../../i18n';
import {describeItem} from './describeItem';
import {getTargetPath} from './itemKinds';

afterEach(() => i18n.changeLanguage('en'));

describe.each(['en', 'sw'])('in %s', language => {
  test.each(Object.keys(ITEM_DATA))('%s has no missing key or value', async kind => {
    await i18n.changeLanguage(language);

    const {title, body} = describeItem(createInboxItem({kind}));

    expect(`${title} ${body}`).not.toMatch(/{{|undefined|_| {2}| \./);
  });
});

test('a paid quota warning names the count and the reset date', () => {
  const data = {plan: 'pro', remainingCount: 4, date: '2020-02-01'};

  expect(describeItem(createInboxItem({kind: 'quota_warning', data}))).toEqual({
    title: '4 parcels left this month',
    body: 'Your count resets on 1\u00a0Feb\u00a02020.',
  });
});

test.each([
  ['sms_failed', `/parcels/${PARCEL_ID}`],
  ['dispute_closed', `/parcels/${PARCEL_ID}`],
  ['payment_failed', '/plan'],
  ['verification_rejected', '/account/verification'],
  ['trusted_earned', '/account'],
])('%s opens %s', (kind, expectedPath) => {
  expect(getTargetPath(createInboxItem({kind}))).toBe(expectedPath);
});
