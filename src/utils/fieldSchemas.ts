import {string} from 'yup';
import {i18n} from '../i18n';
import {parseAmount} from './amount';
import {parsePhone} from './phone';

/** Validates typed text with `parsePhone`; the error message is translated and names the cause. */
export function createPhoneSchema({isOptional = false} = {}) {
  return string().test('phone', (value, context) => {
    const result = parsePhone(value ?? '');
    if (result.isValid || (isOptional && result.error === 'empty')) return true;
    return context.createError({message: i18n.t(`validation:phone.${result.error}`)});
  });
}

/** Validates typed text with `parseAmount`; the error message is translated and names the cause. */
export function createAmountSchema() {
  return string().test('amount', (value, context) => {
    const result = parseAmount(value ?? '');
    return (
      result.isValid || context.createError({message: i18n.t(`validation:amount.${result.error}`)})
    );
  });
}

export function createTextSchema(max: number) {
  return string().trim().max(max, i18n.t('validation:tooLong', {max}));
}
