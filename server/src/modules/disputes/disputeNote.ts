import {ApiError} from '../../errors.ts';
import {cleanMultilineText} from '../../lib/text.ts';

export const MAX_DISPUTE_NOTE_LENGTH = 500;

/** Returns the cleaned note, or throws an ApiError that names `field`. */
export function cleanDisputeNote(input: string, field: string): string {
  const note = cleanMultilineText(input);
  if (!note) throw new ApiError('text_required', {field});
  if ([...note].length > MAX_DISPUTE_NOTE_LENGTH) {
    throw new ApiError('text_too_long', {field, maxLength: MAX_DISPUTE_NOTE_LENGTH});
  }
  return note;
}
