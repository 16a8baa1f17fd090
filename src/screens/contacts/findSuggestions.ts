import type {Contact} from '../../services/generatedApi';
import {getNationalDigits, normalizePhone} from '../../utils/phone';

const MAX_SUGGESTIONS = 8;
const PARTIAL_COUNTRY_CODE = /^(\+|0|00)?(2|25)?$/;

/** Returns the contacts whose number starts with `input`, however its prefix is written. */
export function findSuggestions(contacts: Contact[], input: string): Contact[] {
  if (normalizePhone(input)) return [];
  const typedDigits = PARTIAL_COUNTRY_CODE.test(input.trim()) ? '' : getNationalDigits(input);
  return contacts
    .filter(contact => getNationalDigits(contact.phone).startsWith(typedDigits))
    .slice(0, MAX_SUGGESTIONS);
}
