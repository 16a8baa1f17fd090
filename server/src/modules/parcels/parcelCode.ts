import {randomInt} from 'node:crypto';

/** Omits 0, O, 1 and I, which look alike, and A, E and U, so that a suffix spells no word. */
export const SUFFIX_ALPHABET = '23456789BCDFGHJKLMNPQRSTVWXYZ';

const COMPACT_CODE = new RegExp(`^[A-Z]{3}[${SUFFIX_ALPHABET}]{4}$`);

function generateSuffix(): string {
  return Array.from({length: 4}, () => SUFFIX_ALPHABET[randomInt(SUFFIX_ALPHABET.length)]).join('');
}

/** The suffix always has a letter, because a spreadsheet reads a code such as MAR-2345 as a date. */
export function generateParcelCode(prefix: string): string {
  const suffix = generateSuffix();
  return /[A-Z]/.test(suffix) ? `${prefix}-${suffix}` : generateParcelCode(prefix);
}

/** Reduces a typed code, part of a code or a public URL to upper-case letters and digits. */
export function compactParcelCode(input: string): string {
  const code = /\/p\/([^/?#]+)/i.exec(input)?.[1] ?? input;
  return code
    .toUpperCase()
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .replace(/[^A-Z2-9]/g, '');
}

/** Returns the canonical form, such as MWZ-7K4Q, or null if `input` is not a whole code. */
export function parseParcelCode(input: string): string | null {
  const compactCode = compactParcelCode(input);
  return COMPACT_CODE.test(compactCode)
    ? `${compactCode.slice(0, 3)}-${compactCode.slice(3)}`
    : null;
}
