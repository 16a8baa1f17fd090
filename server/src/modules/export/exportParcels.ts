import {and, eq, gt, gte, isNull, lt, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {events, parcels, type ParcelEvent} from '../../db/schema/parcels.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {toCursorPage} from '../../lib/paging.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import {addDays, getLocalMidnight} from '../../lib/time.ts';
import type {DateRange, ExportPage, ExportQuery} from './exportSchemas.ts';

const PAGE_SIZE = 500;

function createRangeFilter(sellerId: string, {fromDate, toDate}: DateRange) {
  if (fromDate && toDate && fromDate > toDate) {
    throw new ApiError('date_range_invalid', {field: 'toDate'});
  }
  return and(
    eq(parcels.sellerId, sellerId),
    isNull(parcels.anonymizedAt),
    fromDate ? gte(parcels.createdAt, getLocalMidnight(fromDate)) : undefined,
    toDate ? lt(parcels.createdAt, getLocalMidnight(addDays(toDate, 1))) : undefined,
  );
}

export function countExportRows({database}: Dependencies, sellerId: string, range: DateRange) {
  return database.$count(parcels, createRangeFilter(sellerId, range));
}

type ExportedEvent = Pick<ParcelEvent, 'type' | 'at' | 'data'>;

async function listEventsByParcelId(database: Database, parcelIds: string[]) {
  const rows = await database
    .select({parcelId: events.parcelId, type: events.type, at: events.at, data: events.data})
    .from(events)
    .where(sql`${events.parcelId} = any(${sql.param(parcelIds)})`)
    .orderBy(events.parcelId, events.id);
  const eventsByParcelId = new Map<string, ExportedEvent[]>(parcelIds.map(id => [id, []]));
  for (const row of rows) eventsByParcelId.get(row.parcelId)?.push(row);
  return eventsByParcelId;
}

export async function getExportPage(
  {config, database}: Dependencies,
  sellerId: string,
  {cursor, ...range}: ExportQuery,
): Promise<ExportPage> {
  const rows = await database
    .select()
    .from(parcels)
    .where(and(createRangeFilter(sellerId, range), gt(parcels.sequence, Number(cursor ?? 0))))
    .orderBy(parcels.sequence)
    .limit(PAGE_SIZE + 1);
  const {items: pageRows, nextCursor} = toCursorPage(rows, PAGE_SIZE, ({sequence}) => sequence);
  const eventsByParcelId = await listEventsByParcelId(
    database,
    pageRows.map(({id}) => id),
  );
  return {
    items: pageRows.map(parcel => {
      const parcelEvents = eventsByParcelId.get(parcel.id) ?? [];
      const collection = parcelEvents.find(({type}) => type === 'collection_confirmed');
      return {
        ...parcel,
        damageNote: collection?.data.note ?? null,
        publicUrl: getParcelUrl(config, parcel.code),
        events: parcelEvents.map(({type, at}) => ({type, at: at.toISOString()})),
      };
    }),
    nextCursor,
  };
}
