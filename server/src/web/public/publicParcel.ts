import {and, eq, isNull, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {selectJsonRow} from '../../db/jsonRow.ts';
import {events, parcels, type EventType} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import {listReleasedPhotoKeys} from '../../modules/disputes/releasedPhotos.ts';
import {buildCustodyChain, getCustodyState} from '../../modules/parcels/custody.ts';
import {hasOpenDispute} from '../../modules/parcels/parcelRules.ts';

type EventTuple = [type: EventType, epochMilliseconds: number, isHandover: boolean | null];

const eventTuples = sql<EventTuple[]>`(
  select json_agg(
    json_build_array(
      ${events.type},
      (extract(epoch from ${events.at}) * 1000)::bigint,
      ${events.data} -> 'isHandover'
    ) order by ${events.id}
  )
  from ${events} where ${events.parcelId} = ${parcels.id}
)`;

/** One statement, unless a dispute is open. The object that it resolves to is the page's allowlist. */
export function createPublicParcelReader(database: Database) {
  const query = database
    .select({
      row: selectJsonRow({
        id: parcels.id,
        destinationCity: parcels.destinationCity,
        mode: parcels.mode,
        status: parcels.status,
        condition: parcels.condition,
        noShowReason: parcels.noShowReason,
        carrierPhone: parcels.carrierPhone,
        pendingCarrierPhone: parcels.pendingCarrierPhone,
        buyerPhone: parcels.buyerPhone,
        pickedUpAt: parcels.pickedUpAt,
        createdAt: parcels.createdAt,
        handle: sellers.handle,
        trusted: sellers.trusted,
        verification: sellers.verification,
      }),
      eventTuples,
    })
    .from(parcels)
    .innerJoin(sellers, eq(sellers.id, parcels.sellerId))
    .where(and(eq(parcels.code, sql.placeholder('code')), isNull(parcels.deletedAt)))
    .prepare('public_parcel_by_code');

  return async function findPublicParcel(code: string) {
    const [result] = await query.execute({code});
    if (!result) return null;
    const {row} = result;
    const parcelEvents = result.eventTuples.map(([type, epochMilliseconds, isHandover]) => ({
      type,
      at: new Date(epochMilliseconds),
      actorPhoneMasked: null,
      data: {isHandover: isHandover === true},
    }));
    const isDisputed = hasOpenDispute(parcelEvents);
    return {
      code,
      destinationCity: row.destinationCity,
      status: row.status,
      condition: row.condition,
      custodyState: getCustodyState(row),
      custodyChain: buildCustodyChain(row, parcelEvents).map(({role, state, at}) => ({
        role,
        state,
        at,
      })),
      events: parcelEvents.map(({type, at}) => ({type, at})),
      hasOpenDispute: isDisputed,
      releasedPhotoKeys: isDisputed ? await listReleasedPhotoKeys(database, row.id) : [],
      seller: row.handle
        ? {handle: row.handle, isTrusted: row.trusted, isVerified: row.verification === 'verified'}
        : null,
    };
  };
}

export type PublicParcel = NonNullable<
  Awaited<ReturnType<ReturnType<typeof createPublicParcelReader>>>
>;
