import type {Seller} from '../../db/schema/sellers.ts';

export const TRUSTED_MIN_DELIVERIES = 20;
export const TRUSTED_MAX_DAMAGED_PERCENT = 10;

type DeliveryCounts = Pick<Seller, 'confirmedDeliveries' | 'damagedDeliveries'>;

/** The intact deliveries that the seller still needs for the Trusted badge; 0 when trusted. */
export function countDeliveriesToTrusted({
  confirmedDeliveries,
  damagedDeliveries,
}: DeliveryCounts): number {
  const requiredForDamageShare = Math.ceil((damagedDeliveries * 100) / TRUSTED_MAX_DAMAGED_PERCENT);
  const requiredCount = Math.max(TRUSTED_MIN_DELIVERIES, requiredForDamageShare);
  return Math.max(0, requiredCount - confirmedDeliveries);
}
