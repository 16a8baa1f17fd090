import {object, string} from 'yup';
import {i18n} from '../../i18n';
import {getToday} from '../../utils/dates';
import {removeSpacingAndDashes} from '../../utils/typedText';

const ID_NUMBER_LENGTH = 20;
const EARLIEST_BIRTH_DATE = '1900-01-01';

export function removeSeparators(text: string): string {
  return removeSpacingAndDashes(text).replaceAll('.', '');
}

function startsWithPastDate(digits: string): boolean {
  const date = `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
  // Date rolls 30 February over into March, so the round trip detects it.
  const isCalendarDate = new Date(date).toJSON()?.startsWith(date);
  return isCalendarDate && date >= EARLIEST_BIRTH_DATE && date < getToday();
}

export function findIdNumberError(text = ''): string | undefined {
  const digits = removeSeparators(text);
  if (!digits) return i18n.t('verification:form.idNumberRequired');
  if (/\D/.test(digits)) return i18n.t('verification:form.idNumberCharacters');
  if (digits.length !== ID_NUMBER_LENGTH) {
    return i18n.t('verification:form.idNumberLength', {digitCount: digits.length});
  }
  return startsWithPastDate(digits) ? undefined : i18n.t('errors:codes.id_number_date');
}

export const verificationSchema = object({
  idNumber: string().test('idNumber', (text, context) => {
    const message = findIdNumberError(text);
    return message === undefined || context.createError({message});
  }),
});
