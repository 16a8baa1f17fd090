import {
  EMPTY_REGISTRATION,
  type RegistrationValues,
} from '../../features/drafts/registrationDraftSlice';
import type {NewParcel, ParcelDetail} from '../../services/generatedApi';
import {parseAmount} from '../../utils/amount';
import {formatPhone, normalizePhone} from '../../utils/phone';

const omitBlank = (text: string) => text.trim() || undefined;

/** Converts `values` that passed the registration schema. */
export function toParcelFields(values: RegistrationValues): Omit<NewParcel, 'id' | 'photoKeys'> {
  const amount = parseAmount(values.declaredValueTzs);
  const buyerPhone = normalizePhone(values.buyerPhone);
  if (!amount.isValid || !buyerPhone) throw new Error('toParcelFields requires validated values');

  return {
    description: values.description.trim(),
    buyerPhone,
    buyerName: omitBlank(values.buyerName),
    declaredValueTzs: amount.amount,
    destinationCity: values.destinationCity,
    mode: values.mode,
    etaDate: omitBlank(values.etaDate),
    ...(values.mode === 'carrier' && {
      carrierPhone: normalizePhone(values.carrierPhone),
      carrierName: omitBlank(values.carrierName),
      office: omitBlank(values.office),
    }),
  };
}

/** The values of "Send another like this": the route, without the goods or the buyer. */
export function copyParcelRoute(parcel: ParcelDetail): RegistrationValues {
  return {
    ...EMPTY_REGISTRATION,
    destinationCity: parcel.destinationCity,
    mode: parcel.mode,
    carrierPhone: parcel.carrierPhone ? formatPhone(parcel.carrierPhone) : '',
    office: parcel.office ?? '',
  };
}

/** False when the server answered a repeated request with a parcel that predates some edits. */
export function hasSameDetails(parcel: ParcelDetail, request: NewParcel): boolean {
  const fieldNames = [
    'description',
    'photoKeys',
    'buyerPhone',
    'buyerName',
    'declaredValueTzs',
    'destinationCity',
    'mode',
    'carrierPhone',
    'office',
    'etaDate',
  ] as const;
  // The server tidies spacing, and capitalises a typed town.
  const simplify = (value: unknown) =>
    String(value ?? '')
      .replace(/\s/g, '')
      .toLowerCase();
  return fieldNames.every(name => simplify(parcel[name]) === simplify(request[name]));
}
