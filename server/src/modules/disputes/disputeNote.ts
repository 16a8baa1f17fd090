import {ApiError} from '../../errors.ts';
import {assertMaxLength, cleanMultilineText} from '../../lib/text.ts';

export const MAX_DISPUTE_NOTE_LENGTH = 500;

/** Returns the cleaned note, or throws an ApiError that names `field`. */
export function cleanDisputeNote(input: string, field: string): string {
  const note = cleanMultilineText(input);
  if (!note) throw new ApiError('text_required', {field});
  assertMaxLength(note, field, MAX_DISPUTE_NOTE_LENGTH);
  return note;
}
