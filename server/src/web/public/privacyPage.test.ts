import {expect, test} from 'vitest';
import {readText} from '../../../test/support/html.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {privacyTexts} from '../texts/privacyTexts.ts';

const server = await createTestServer({settings: {PRIVACY_EMAIL: 'privacy@kabidhi.example'}});

test('the notice states the retention periods', async () => {
  const text = readText((await server.anonymous.get('/privacy')).body);

  expect(text).toContain('do not use is deleted after 7 days.');
  expect(text).toContain('Your selfie and licence photo are deleted 30 days after the review');
  expect(text).toContain('A sign-in ends after 180 days without use.');
});

test('the notice links to PRIVACY_EMAIL', async () => {
  const {body} = await server.anonymous.get('/privacy?lang=sw');

  expect(body).toContain('href="mailto:privacy@kabidhi.example"');
});

test('each statement has the same numbers in both languages', () => {
  const listNumbers = ({sections}) =>
    Object.values(sections).map(({items}) => items.map(item => item.match(/\d+/g)));

  expect(listNumbers(privacyTexts.sw)).toEqual(listNumbers(privacyTexts.en));
});
