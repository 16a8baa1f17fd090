const YES_WORDS = ['YES', 'NDIYO', 'NDIO', 'NAKUBALI'];
const NO_WORDS = ['NO', 'HAPANA', 'APANA', 'SIYO', 'SIO', 'SIKUBALI'];
/** Cancellation is final, so a yes beside one of these words is not taken as consent. */
const NEGATION_WORDS = ['NOT', 'DONT', 'SI', 'SITAKI', 'USISITISHE'];

export interface ParsedReply {
  /** Null if the text has neither answer, or both. */
  answer: 'yes' | 'no' | null;
  /** Every 4-digit number in the text. */
  replyCodes: string[];
}

function parseAnswer(text: string): ParsedReply['answer'] {
  const words = text.replace(/['’]/g, '').match(/\p{L}+/gu) ?? [];
  const candidates = [...words, words.join('')];
  const hasAnyWord = (list: string[]) => list.some(word => candidates.includes(word));
  if (!hasAnyWord(YES_WORDS)) return hasAnyWord(NO_WORDS) ? 'no' : null;
  return hasAnyWord(NO_WORDS) || hasAnyWord(NEGATION_WORDS) ? null : 'yes';
}

function parseReplyCodes(text: string): string[] {
  const numbers = text.match(/\d+/g) ?? [];
  const candidates = new Set([...numbers, numbers.join('')]);
  return [...candidates].filter(number => number.length === 4);
}

/** Ignores case, punctuation, spacing and word order. */
export function parseReply(input: string): ParsedReply {
  const text = input.normalize('NFKC').toUpperCase();
  return {answer: parseAnswer(text), replyCodes: parseReplyCodes(text)};
}
