import {screen} from '@testing-library/react-native';
import {createSeller} from '../../../test/fixtures';
import {enterText, pressButton} from '../../../test/interactions';
import {failWithNetworkError, renderApp, respondWithError} from '../../../test/renderApp';

function renderSetup(responses = {}) {
  const newSeller = createSeller({displayName: null, handle: null, city: null, publicUrl: null});
  return renderApp({responses: {'GET /me': newSeller, 'PATCH /me': createSeller(), ...responses}});
}

function renderEdit(responses = {}) {
  return renderApp({initialUrl: '/account/profile', responses});
}

describe('setup', () => {
  test('saves the profile, shows the public link and leads to Parcels', async () => {
    const app = await renderSetup();
    await enterText('Name or shop name', ' Neema Fashion ');
    await pressButton('Home city, Choose');
    await pressButton('Mwanza');
    await pressButton('Save profile');

    expect(await screen.findByRole('link', {name: /neema-fashion$/})).toHaveTextContent(
      /^kabidhi\.test\/s\/neema-fashion/,
    );
    expect(app.getRequests('PATCH /me')[0].body).toEqual({
      displayName: 'Neema Fashion',
      handle: 'neema-fashion',
      city: 'Mwanza',
    });
    await pressButton('Go to parcels');
    expect(await screen.findByRole('tab', {name: 'Parcels'})).toBeSelected();
  });

  test('suggests a handle from the name', async () => {
    await renderSetup();
    await enterText('Name or shop name', "Zoë's Shoes & Bags!");

    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('zoes-shoes-bags');
  });

  test.each([
    ['a validation error', 'ab', 'Use at least 3 characters.', 'Tumia angalau herufi 3.'],
    [
      "the server's error",
      'zawadi',
      'This handle is taken. Choose another.',
      'Jina hili limeshachukuliwa. Chagua lingine.',
    ],
  ])('translates %s after a language switch', async (_kind, handle, englishText, swahiliText) => {
    await renderSetup({'PATCH /me': respondWithError(409, 'handle_taken', {field: 'handle'})});
    await enterText('Name or shop name', 'Zawadi');
    await enterText('Handle', handle);
    await pressButton('Home city, Choose');
    await pressButton('Mwanza');
    await pressButton('Save profile');
    await screen.findByText(englishText);

    await pressButton('Kiswahili');

    expect(await screen.findByText(swahiliText)).toBeOnTheScreen();
  });

  test('keeps a handle that the seller typed', async () => {
    await renderSetup();
    await enterText('Handle', 'viatu');
    await enterText('Name or shop name', 'Neema Fashion');

    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('viatu');
  });

  test('accepts a typed town when the city list does not load', async () => {
    await renderSetup({'GET /cities': failWithNetworkError});
    await pressButton('Home city, Choose');
    await enterText('Search or type a town', 'ifakara');
    await pressButton(/Use “Ifakara”/);

    expect(screen.getByRole('button', {name: 'Home city, Ifakara'})).toBeOnTheScreen();
  });
});

describe('edit', () => {
  test.each([
    ['ab', 'Use at least 3 characters.'],
    ['neema fashion', 'Use only a–z, 0–9 and hyphens, with no spaces.'],
    ['a'.repeat(31), 'Use at most 30 characters.'],
  ])('refuses the handle "%s"', async (handle, expectedMessage) => {
    await renderEdit();
    await enterText('Handle', handle);
    await pressButton('Save profile');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('shows a taken handle beside its field and keeps the text', async () => {
    await renderEdit({'PATCH /me': respondWithError(409, 'handle_taken', {field: 'handle'})});
    await enterText('Handle', '@Zawadi');
    await pressButton('Save profile');

    expect(await screen.findByHintText('This handle is taken. Choose another.')).toHaveDisplayValue(
      '@Zawadi',
    );
  });

  test('asks before leaving with unsaved changes', async () => {
    await renderEdit();
    await enterText('Name or shop name', 'Neema Shoes');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name or shop name')).toHaveDisplayValue('Neema Shoes');
  });

  test('leaves once the changes are discarded', async () => {
    await renderEdit();
    await enterText('Name or shop name', 'Neema Shoes');
    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Name or shop name')).toBeNull();
  });
});
