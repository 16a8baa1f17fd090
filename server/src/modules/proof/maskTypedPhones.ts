import {maskPhone} from '../../lib/phone.ts';

const SEPARATOR = String.raw`[\s().\p{Pd}\p{Cf}]{0,3}`;
const DATE = String.raw`\d\d[.-]\d\d[.-]20\d\d\b`;
/** The letter O is a common typing mistake for the leading zero. */
const PREFIX = String.raw`(?:\+ ?|00)?255${SEPARATOR}(?:0${SEPARATOR})?|(?!${DATE})0${SEPARATOR}|\bO`;
const OPENING_BRACKET = String.raw`\((?=\+?\d{3,4}\))`;
const PREFIXED_NUMBER = String.raw`(?:${OPENING_BRACKET})?(?<!\d)(?:${PREFIX})(?<prefixed>[67](?:${SEPARATOR}\d){8})`;
/** Without a prefix, only the usual groups of three tell a phone from a list of other numbers. */
const BARE_NUMBER = String.raw`(?<!\d|[A-Z]-?)(?<bare>[67]\d\d(?:[ .-]?\d{3}){2})`;
const PHONE_PATTERN = new RegExp(String.raw`(?:${PREFIXED_NUMBER}|${BARE_NUMBER})(?!\d)`, 'gu');

const AMOUNT_OR_WAYBILL_LABEL =
  /\b(tsh|tzs|sh|shilingi|waybill|risiti|receipt)s?\W*((no|namba|number)\W*)?$/i;
const AMOUNT_SUFFIX = /^[ .]?(000\b|\/[=-]|(tsh|tzs|sh|shilingi)s?\b)/i;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Nine digits without a prefix can also be an amount or a waybill number. */
function isOtherNumber(digits: string, textBefore: string, textAfter: string): boolean {
  return (
    digits.endsWith('000') ||
    AMOUNT_OR_WAYBILL_LABEL.test(textBefore) ||
    AMOUNT_SUFFIX.test(textAfter)
  );
}

/** Masks each Tanzanian mobile number in `text`, unless it has the digits of a waybill number. */
export function maskTypedPhones(text: string, waybillNumbers: string[]): string {
  const waybillDigits = waybillNumbers.map(extractDigits);
  return text.replace(
    PHONE_PATTERN,
    (match, prefixed: string | undefined, bare: string | undefined, index: number) => {
      const digits = extractDigits(prefixed ?? match);
      const isPreserved =
        waybillDigits.includes(extractDigits(match)) ||
        (bare && isOtherNumber(digits, text.slice(0, index), text.slice(index + match.length)));
      return isPreserved ? match : maskPhone(`+255${digits}`);
    },
  );
}
