import {cleanText} from '../../lib/text.ts';
import {parseParcelCode, SUFFIX_ALPHABET} from '../parcels/parcelCode.ts';
import {MAX_DISPUTE_NOTE_LENGTH} from './disputeNote.ts';

const MAX_CANDIDATE_COUNT = 5;

const NEGATION = String.raw`\b(?:hakuna|hamna|haina|hauna|sina|bila|no|not a|without)\s+`;
const KEYWORD = new RegExp(
  String.raw`(?<!\p{L}|${NEGATION})(?:matatizo|tatizo|problem)(?:s\b)?`,
  'iu',
);
const CODE = new RegExp(
  String.raw`(?:(?<!\S)\S+/p/|\b)([A-Z01]{3}[\s._\p{Pd}]{0,3}[${SUFFIX_ALPHABET}]{4})\b`,
  'giu',
);
const LEADING_PUNCTUATION = /^[\s.,:;!\p{Pd}]+/u;

export interface ReportCandidate {
  code: string;
  /** The rest of the message. */
  note?: string;
}

function extractNote(text: string): string | undefined {
  const rest = cleanText(text).replace(LEADING_PUNCTUATION, '');
  const characters = [...rest];
  if (characters.length <= MAX_DISPUTE_NOTE_LENGTH) return rest || undefined;
  return `${characters.slice(0, MAX_DISPUTE_NOTE_LENGTH - 1).join('')}…`;
}

/**
 * Returns null without the keyword, also when it is negated ("hakuna tatizo"). Otherwise returns
 * each reading of the message, because ordinary words such as "kwa 2555" can look like a code.
 */
export function parseProblemReport(input: string): ReportCandidate[] | null {
  const text = cleanText(input);
  const keyword = KEYWORD.exec(text);
  if (!keyword) return null;

  // Inside a sentence ("nina tatizo na ...") the keyword is also a word of the note.
  const isCommand = !/\p{L}/u.test(text.slice(0, keyword.index).replace(CODE, ''));
  const body = isCommand ? text.replace(KEYWORD, ' ') : text;
  return [...body.matchAll(CODE)].slice(0, MAX_CANDIDATE_COUNT).flatMap(([match, typedCode]) => {
    const code = parseParcelCode(typedCode ?? '');
    return code ? [{code, note: extractNote(body.replace(match, ' '))}] : [];
  });
}
