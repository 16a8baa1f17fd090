import {ApiError} from '../errors.ts';

const INVISIBLE_CHARACTERS = /[\p{Bidi_Control}\u200B\uFEFF]/gu;
const CONTROL_CHARACTERS_EXCEPT_NEWLINE = /[^\P{Cc}\n]/gu;

/** Keeps line breaks, and removes what PostgreSQL rejects or what reorders displayed text. */
export function cleanMultilineText(input: string): string {
  return input
    .toWellFormed()
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS_EXCEPT_NEWLINE, ' ')
    .trim();
}

export function cleanText(input: string): string {
  return cleanMultilineText(input).replace(/\s+/g, ' ');
}

export function cleanOptionalText(input: string | undefined): string | null {
  return cleanText(input ?? '') || null;
}

export function cleanRequiredText(input: string, field: string): string {
  const text = cleanText(input);
  if (!text) throw new ApiError('text_required', {field});
  return text;
}

/** Counts code points, as the `maxLength` of a route schema does. */
export function assertMaxLength(text: string, field: string, maxLength: number): void {
  if ([...text].length > maxLength) throw new ApiError('text_too_long', {field, maxLength});
}
