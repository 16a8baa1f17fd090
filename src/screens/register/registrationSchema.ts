import {object, ref, string} from 'yup';
import {i18n} from '../../i18n';
import {getToday} from '../../utils/dates';
import {createAmountSchema, createPhoneSchema, createTextSchema} from '../../utils/fieldSchemas';
import {normalizePhone} from '../../utils/phone';

export const MAX_PHOTO_COUNT = 5;
const MAX_DESCRIPTION_LENGTH = 120;
const MAX_NAME_LENGTH = 40;
const MAX_OFFICE_LENGTH = 60;

export function createOfficeSchema() {
  return createTextSchema(MAX_OFFICE_LENGTH);
}

function createCarrierSchema(sellerPhone: string) {
  return createPhoneSchema({isOptional: true})
    .test(
      'notSeller',
      i18n.t('register:errors.carrierIsSeller'),
      (value = '') => normalizePhone(value) !== sellerPhone,
    )
    .test('notBuyer', i18n.t('register:errors.carrierIsBuyer'), (value = '', context) => {
      const phone = normalizePhone(value);
      const buyerPhone = context.resolve(ref<string | undefined>('buyerPhone')) ?? '';
      return !phone || phone !== normalizePhone(buyerPhone);
    });
}

export function createRegistrationSchema(sellerPhone: string) {
  const carrierFields = {
    carrierPhone: createCarrierSchema(sellerPhone),
    carrierName: createTextSchema(MAX_NAME_LENGTH),
    office: createOfficeSchema(),
  };

  return object({
    description: createTextSchema(MAX_DESCRIPTION_LENGTH).required(
      i18n.t('register:errors.descriptionRequired'),
    ),
    buyerPhone: createPhoneSchema().test(
      'notSeller',
      i18n.t('register:errors.buyerIsSeller'),
      (value = '') => normalizePhone(value) !== sellerPhone,
    ),
    buyerName: createTextSchema(MAX_NAME_LENGTH),
    declaredValueTzs: createAmountSchema(),
    destinationCity: string().required(i18n.t('register:errors.cityRequired')),
    etaDate: string().test(
      'notPast',
      i18n.t('register:errors.etaInPast'),
      value => !value || value >= getToday(),
    ),
  }).when('.mode', {is: 'carrier', then: schema => schema.shape(carrierFields)});
}
