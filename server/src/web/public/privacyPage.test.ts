import {createElement} from 'preact';
import {renderToString} from 'preact-render-to-string';
import {expect, test} from 'vitest';
import {readText} from '../../../test/support/html.ts';
import {createTestServer} from '../../../test/support/testServer.ts';
import {privacyTexts} from '../texts/privacyTexts.ts';
import {PrivacyPage} from './PrivacyPage.tsx';

const server = await createTestServer({
  settings: {OPERATOR_NAME: 'Mizigo Ltd', SUPPORT_CONTACT: 'help@kabidhi.example'},
});

test('the notice states the retention periods', async () => {
  const text = readText((await server.anonymous.get('/privacy')).body);

  expect(text).toContain('do not use is deleted after 7 days.');
  expect(text).toContain('Your selfie and licence photo are deleted 30 days after the review');
  expect(text).toContain('A sign-in ends after 180 days without use.');
});

test.each([
  ['en', 'Kabidhi is run by Mizigo Ltd'],
  ['sw', 'Kabidhi inaendeshwa na Mizigo Ltd'],
])('the %s notice names the operator', async (language, expectedText) => {
  const {body} = await server.anonymous.get(`/privacy?lang=${language}`);

  expect(body).toContain(expectedText);
});

test('the notice links to a support phone number', () => {
  const config = {OPERATOR_NAME: 'Mizigo Ltd', SUPPORT_CONTACT: '+255222110000'};

  const html = renderToString(createElement(PrivacyPage, {language: 'en', config}));

  expect(html).toContain('href="tel:+255222110000"');
});

test('the notice links to a support email address', async () => {
  const {body} = await server.anonymous.get('/privacy?lang=sw');

  expect(body).toContain('href="mailto:help@kabidhi.example"');
});

test('each statement has the same numbers in both languages', () => {
  const listNumbers = ({sections}) =>
    Object.values(sections).map(({items}) => items.map(item => item.match(/\d+/g)));

  expect(listNumbers(privacyTexts.sw)).toEqual(listNumbers(privacyTexts.en));
});
