import {removeSpacingAndDashes} from './typedText';

type PhoneError = 'empty' | 'invalidCharacters' | 'foreign' | 'notMobile' | 'tooShort' | 'tooLong';
type PhoneResult = {isValid: true; phone: string} | {isValid: false; error: PhoneError};

const COUNTRY_CODE = '255';
const NATIONAL_LENGTH = 9;

function removeSeparators(input: string): string {
  return removeSpacingAndDashes(input).replace(/[().]/g, '');
}

/** Strips separators, the country code and the trunk prefix from a complete or partial number. */
export function getNationalDigits(input: string): string {
  return removeSeparators(input)
    .replace(/^(\+|00)?255/, '')
    .replace(/^0/, '');
}

function findPhoneError(input: string): PhoneError | undefined {
  const compactInput = removeSeparators(input);
  const nationalDigits = getNationalDigits(input);
  if (compactInput === '') return 'empty';
  if (!/^\+?\d+$/.test(compactInput)) return 'invalidCharacters';
  if (/^(\+|00)(?!255)/.test(compactInput)) return 'foreign';
  if (/^[^67]/.test(nationalDigits)) {
    return nationalDigits.length > NATIONAL_LENGTH + 1 ? 'foreign' : 'notMobile';
  }
  if (nationalDigits.length < NATIONAL_LENGTH) return 'tooShort';
  if (nationalDigits.length > NATIONAL_LENGTH) return 'tooLong';
  return undefined;
}

/** Parses a typed or pasted Tanzanian mobile number into E.164. */
export function parsePhone(input: string): PhoneResult {
  const error = findPhoneError(input);
  return error
    ? {isValid: false, error}
    : {isValid: true, phone: `+${COUNTRY_CODE}${getNationalDigits(input)}`};
}

/** Returns the E.164 form of `input`, or undefined when it is not a valid number. */
export function normalizePhone(input: string): string | undefined {
  const result = parsePhone(input);
  return result.isValid ? result.phone : undefined;
}

/** Formats `+255712345678` as `0712 345 678`. */
export function formatPhone(phone: string): string {
  const digits = getNationalDigits(phone);
  return `0${digits.slice(0, 3)} ${digits.slice(3, 6)} ${digits.slice(6)}`;
}

/** Joins the groups of each formatted or masked number in `text` with non-breaking spaces. */
export function keepPhonesUnbroken(text: string): string {
  return text.replace(/\b(0\d{3}) (\d{3}|•••) (\d{3})\b/g, '$1\u00a0$2\u00a0$3');
}
