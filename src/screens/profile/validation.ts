import {object, string} from 'yup';
import {i18n} from '../../i18n';

const MAX_DISPLAY_NAME_LENGTH = 60;
const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 30;

export function normalizeHandle(text: string): string {
  return text.trim().toLowerCase().replace(/^@/, '');
}

/** `Neema's Fashion & Co` gives `neemas-fashion-co`. */
export function suggestHandle(displayName: string): string {
  return displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/['’\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_HANDLE_LENGTH)
    .replace(/^-|-$/g, '');
}

function findHandleError(text = ''): string | undefined {
  const handle = normalizeHandle(text);
  if (/[^a-z0-9-]/.test(handle)) return i18n.t('account:profile.handleCharacters');
  if (handle.length < MIN_HANDLE_LENGTH) {
    return i18n.t('account:profile.handleTooShort', {min: MIN_HANDLE_LENGTH});
  }
  if (handle.length > MAX_HANDLE_LENGTH)
    return i18n.t('validation:tooLong', {max: MAX_HANDLE_LENGTH});
  return undefined;
}

export const profileSchema = object({
  displayName: string()
    .trim()
    .required(() => i18n.t('account:profile.displayNameRequired'))
    .max(MAX_DISPLAY_NAME_LENGTH, ({max}) => i18n.t('validation:tooLong', {max})),
  handle: string().test('handle', (text, context) => {
    const message = findHandleError(text);
    return message === undefined || context.createError({message});
  }),
  city: string().required(() => i18n.t('account:profile.cityRequired')),
});
