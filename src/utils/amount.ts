import {removeSpacing} from './typedText';

type AmountError = 'empty' | 'invalid' | 'fractional' | 'tooSmall' | 'tooLarge';
type AmountResult = {isValid: true; amount: number} | {isValid: false; error: AmountError};

const MAX_AMOUNT_TZS = 50_000_000;
const CURRENCY_MARKS = /^(tshs?|tzs|shs?)\.?|(\/[=-]|tshs?|tzs)$/gi;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,.]\d{3})+)$/;
const DECIMAL_NUMBER = /^[\d,.]*[,.]\d{1,2}$/;

/** Parses whole shillings. A comma or dot is accepted only as a thousands separator. */
export function parseAmount(input: string): AmountResult {
  const numberText = removeSpacing(input).replace(CURRENCY_MARKS, '');
  if (numberText === '') return {isValid: false, error: 'empty'};
  if (!WHOLE_NUMBER.test(numberText)) {
    return {isValid: false, error: DECIMAL_NUMBER.test(numberText) ? 'fractional' : 'invalid'};
  }
  const amount = Number(numberText.replace(/[,.]/g, ''));
  if (amount < 1) return {isValid: false, error: 'tooSmall'};
  if (amount > MAX_AMOUNT_TZS) return {isValid: false, error: 'tooLarge'};
  return {isValid: true, amount};
}

/** Formats `25000` as `25,000`. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `25000` as `TSh 25,000`. */
export function formatAmount(amountTzs: number): string {
  return `TSh ${formatNumber(amountTzs)}`;
}
