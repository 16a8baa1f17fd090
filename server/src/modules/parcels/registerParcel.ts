import {eq} from 'drizzle-orm';
import type {Transaction} from '../../db/client.ts';
import {events, parcels, type Parcel} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {cleanOptionalText, cleanRequiredText} from '../../lib/text.ts';
import {toMonthKey} from '../../lib/time.ts';
import {resolveCity} from '../cities/cities.ts';
import {recordContact} from '../contacts/contacts.ts';
import {attachMedia} from '../media/attachMedia.ts';
import {getMonthParcelCount, getQuota} from '../plans/planRules.ts';
import {notifyQuotaUsage} from '../plans/quotaWarnings.ts';
import {
  lockSeller,
  requireProfile,
  updateSeller,
  type ActiveSeller,
} from '../sellers/sellerQueries.ts';
import {generateParcelCode} from './parcelCode.ts';
import {assertEtaNotPast, normalizeBuyerPhone, normalizeCarrierPhone} from './parcelFields.ts';
import type {ParcelState} from './parcelRules.ts';
import type {NewParcel} from './parcelSchemas.ts';
import {listEvents} from './parcelStore.ts';

const MAX_CODE_ATTEMPTS = 100;

async function insertParcel(
  transaction: Transaction,
  seller: ActiveSeller,
  input: NewParcel,
  now: Date,
): Promise<Parcel> {
  const {id, photoKeys, declaredValueTzs, mode, etaDate} = input;
  const buyerPhone = normalizeBuyerPhone(input.buyerPhone, seller.phone);
  const typedCarrierPhone = mode === 'carrier' ? cleanOptionalText(input.carrierPhone) : null;
  const city = resolveCity(input.destinationCity, 'destinationCity');
  if (etaDate) assertEtaNotPast(etaDate, now);
  const values = {
    id,
    sellerId: seller.id,
    description: cleanRequiredText(input.description, 'description'),
    photoKeys,
    buyerPhone,
    buyerName: cleanOptionalText(input.buyerName),
    declaredValueTzs,
    destinationCity: city.name,
    mode,
    carrierPhone:
      typedCarrierPhone &&
      normalizeCarrierPhone(typedCarrierPhone, {sellerPhone: seller.phone, buyerPhone}),
    office: mode === 'carrier' ? cleanOptionalText(input.office) : null,
    etaDate,
    lastEventType: 'registered' as const,
    lastEventAt: now,
    createdAt: now,
    updatedAt: now,
  };

  for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt++) {
    const [parcel] = await transaction
      .insert(parcels)
      .values({...values, code: generateParcelCode(city.prefix)})
      .onConflictDoNothing()
      .returning();
    if (parcel) return parcel;
    // The seller's lock does not exclude another seller's concurrent insert of the same id.
    if ((await transaction.$count(parcels, eq(parcels.id, id))) > 0) {
      throw new ApiError('parcel_id_taken');
    }
  }
  throw new Error(`No unused code with prefix ${city.prefix} in ${MAX_CODE_ATTEMPTS} attempts.`);
}

function consumeQuota(transaction: Transaction, seller: ActiveSeller, now: Date) {
  return updateSeller(transaction, seller.id, {
    lifetimeParcels: seller.lifetimeParcels + 1,
    monthParcels: getMonthParcelCount(seller, now) + 1,
    monthKey: toMonthKey(now),
    statusCounts: {...seller.statusCounts, registered: seller.statusCounts.registered + 1},
  });
}

/** A repeated `input.id` returns the existing parcel and uses no quota. */
export function registerParcel(
  {database, clock}: Dependencies,
  sellerId: string,
  input: NewParcel,
): Promise<ParcelState> {
  return database.transaction(async transaction => {
    const seller = requireProfile(await lockSeller(transaction, sellerId));
    const now = clock.now();

    const [existingParcel] = await transaction
      .select()
      .from(parcels)
      .where(eq(parcels.id, input.id));
    if (existingParcel) {
      if (existingParcel.sellerId !== sellerId || existingParcel.deletedAt)
        throw new ApiError('parcel_id_taken');
      return {parcel: existingParcel, events: await listEvents(transaction, input.id), now};
    }
    if (getQuota(seller, now).remaining === 0) throw new ApiError('quota_reached');

    const parcel = await insertParcel(transaction, seller, input, now);
    const {id: parcelId, photoKeys, buyerPhone, buyerName, carrierPhone} = parcel;
    await attachMedia(transaction, {sellerId, parcelId, keys: photoKeys, now});
    const updatedSeller = await consumeQuota(transaction, seller, now);
    await notifyQuotaUsage(transaction, updatedSeller, now);
    await recordContact(transaction, {
      sellerId,
      phone: buyerPhone,
      label: buyerName,
      lastUsedAt: now,
    });
    if (carrierPhone) {
      const label = cleanOptionalText(input.carrierName);
      await recordContact(transaction, {sellerId, phone: carrierPhone, label, lastUsedAt: now});
    }
    const newEvents = await transaction
      .insert(events)
      .values({parcelId, type: 'registered', at: now, photoKeys})
      .returning();
    return {parcel, events: newEvents, now};
  });
}
