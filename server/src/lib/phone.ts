import {ApiError, type ErrorCode} from '../errors.ts';

/** Spaces, punctuation, dashes and the invisible direction marks of a pasted number. */
const SEPARATORS = /[\s().\u2212\p{Pd}\p{Cf}]/gu;

export type ParsedPhone = {phone: string} | {errorCode: ErrorCode};

export function parsePhone(input: string): ParsedPhone {
  const compact = input.replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(compact)) return {errorCode: 'phone_invalid'};
  if (/^(\+|00)(?!255)/.test(compact)) return {errorCode: 'phone_foreign'};

  const nationalDigits = compact.replace(/^(\+255|00255|255)?0?/, '');
  if (/^[^67]/.test(nationalDigits)) {
    if (nationalDigits.length > 10) return {errorCode: 'phone_foreign'};
    return {errorCode: nationalDigits.startsWith('2') ? 'phone_landline' : 'phone_invalid'};
  }
  if (nationalDigits.length < 9) return {errorCode: 'phone_too_short'};
  if (nationalDigits.length > 9) return {errorCode: 'phone_too_long'};
  return {phone: `+255${nationalDigits}`};
}

/** Returns the E.164 form of `input`, or throws an ApiError that names `field`. */
export function normalizePhone(input: string, field: string): string {
  const parsed = parsePhone(input);
  if ('errorCode' in parsed) throw new ApiError(parsed.errorCode, {field});
  return parsed.phone;
}

/** +255712345678 becomes 0712 345 678. */
export function formatPhone(phone: string): string {
  return `0${phone.slice(4, 7)} ${phone.slice(7, 10)} ${phone.slice(10)}`;
}

/** +255712345678 becomes 0712 ••• 678. */
export function maskPhone(phone: string): string {
  return `0${phone.slice(4, 7)} ••• ${phone.slice(10)}`;
}
