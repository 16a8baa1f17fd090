import {and, desc, eq, isNull, lt, type SQL} from 'drizzle-orm';
import {parcels} from '../../db/schema/parcels.ts';
import {handleReservations, sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {toCursorPage} from '../../lib/paging.ts';
import {parsePhone} from '../../lib/phone.ts';
import {parseParcelCode} from '../parcels/parcelCode.ts';
import {listPartyConditions} from '../parcels/partyConditions.ts';
import {hashHandle, normalizeHandle} from '../sellers/handles.ts';
import {STAFF_PAGE_SIZE} from './paging.ts';

/** One indexed condition for each reading of `input`: a code, a phone, a current or former handle. */
function listConditions(
  {config, database}: Dependencies,
  input: string,
  cursorSequence: number,
): SQL[] {
  const handleOwner = database
    .select({id: handleReservations.sellerId})
    .from(handleReservations)
    .where(eq(handleReservations.handleHash, hashHandle(config, normalizeHandle(input))));
  const conditions = [eq(parcels.sellerId, handleOwner)];

  const code = parseParcelCode(input);
  if (code) conditions.push(eq(parcels.code, code));

  const parsedPhone = parsePhone(input);
  if ('phone' in parsedPhone) {
    const {phone} = parsedPhone;
    const phoneOwner = database
      .select({id: sellers.id})
      .from(sellers)
      .where(eq(sellers.phone, phone));
    conditions.push(
      ...listPartyConditions(database, phone, {limit: STAFF_PAGE_SIZE + 1, cursorSequence}),
      eq(parcels.sellerId, phoneOwner),
    );
  }
  return conditions;
}

/** Newest first. Each condition has its own statement, because OR would sort every match. */
export async function searchParcels(dependencies: Dependencies, input: string, cursor?: string) {
  const cursorSequence = Number(cursor ?? Number.MAX_SAFE_INTEGER);
  const results = await Promise.all(
    listConditions(dependencies, input, cursorSequence).map(condition =>
      dependencies.database
        .select({parcel: parcels, sellerHandle: sellers.handle})
        .from(parcels)
        .innerJoin(sellers, eq(sellers.id, parcels.sellerId))
        .where(and(condition, lt(parcels.sequence, cursorSequence), isNull(parcels.deletedAt)))
        .orderBy(desc(parcels.sequence))
        .limit(STAFF_PAGE_SIZE + 1),
    ),
  );
  const rowsById = new Map(results.flat().map(row => [row.parcel.id, row]));
  const rows = [...rowsById.values()].sort(
    (first, second) => second.parcel.sequence - first.parcel.sequence,
  );
  return toCursorPage(rows, STAFF_PAGE_SIZE, ({parcel}) => parcel.sequence);
}

export type SearchResults = Awaited<ReturnType<typeof searchParcels>>;
