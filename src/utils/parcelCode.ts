import {removeSpacingAndDashes} from './typedText';

const PUBLIC_URL = /\/p\/([^/?#\s]+)/i;
const COMPACT_CODE = /^([A-Z01]{3})([2-9BCDFGHJ-NP-TV-Z]{4})$/;

/** Returns the canonical `MWZ-7K4Q` form of a typed code or public URL, or undefined if invalid. */
export function parseParcelCode(input: string): string | undefined {
  const codeText = PUBLIC_URL.exec(input)?.[1] ?? input;
  const [, prefix, suffix] =
    COMPACT_CODE.exec(removeSpacingAndDashes(codeText).toUpperCase()) ?? [];
  if (!prefix || !suffix) return undefined;
  return `${prefix.replace(/0/g, 'O').replace(/1/g, 'I')}-${suffix}`;
}

/** Adds a word joiner after the hyphen of each code in `text`, so that no line breaks there. */
export function keepCodesUnbroken(text: string): string {
  return text.replace(/\b([A-Z]{3}-)(?=[A-Z0-9]{4}\b)/g, '$1\u2060');
}
