import {ApiError} from '../../errors.ts';
import {normalizePhone} from '../../lib/phone.ts';
import {toLocalDate} from '../../lib/time.ts';

export function normalizeBuyerPhone(input: string, sellerPhone: string): string {
  const phone = normalizePhone(input, 'buyerPhone');
  if (phone === sellerPhone) throw new ApiError('buyer_is_seller', {field: 'buyerPhone'});
  return phone;
}

export function normalizeCarrierPhone(
  input: string,
  {sellerPhone, buyerPhone}: {sellerPhone: string; buyerPhone: string},
): string {
  const phone = normalizePhone(input, 'carrierPhone');
  if (phone === sellerPhone) throw new ApiError('carrier_is_seller', {field: 'carrierPhone'});
  if (phone === buyerPhone) throw new ApiError('carrier_is_buyer', {field: 'carrierPhone'});
  return phone;
}

export function assertEtaNotPast(etaDate: string, now: Date): void {
  if (etaDate < toLocalDate(now)) throw new ApiError('eta_in_past', {field: 'etaDate'});
}
