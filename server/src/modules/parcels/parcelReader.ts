import {and, desc, eq, isNull, lt, sql, type SQL} from 'drizzle-orm';
import {events, parcels} from '../../db/schema/parcels.ts';
import {sellers} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {toCursorPage} from '../../lib/paging.ts';
import {toLocalDate} from '../../lib/time.ts';
import {needsAttention} from './attention.ts';
import {compactParcelCode} from './parcelCode.ts';
import type {ParcelState} from './parcelRules.ts';
import type {ParcelListQuery, ParcelPage} from './parcelSchemas.ts';
import type {ParcelReference} from './parcelStore.ts';
import {summaryColumns, toParcelSummary} from './parcelViews.ts';

const PAGE_SIZE = 20;

// Deleted parcels and those of a deleted account are both anonymised.
const isVisibleToSeller = and(
  eq(parcels.sellerId, sql.placeholder('sellerId')),
  isNull(parcels.anonymizedAt),
);
const matchesSearch = sql`strpos(replace(${parcels.code}, '-', ''), ${sql.placeholder('search')}) > 0`;

/** Prepares the statements of the two most frequent requests once per process. */
export function createParcelReader({database, clock}: Pick<Dependencies, 'database' | 'clock'>) {
  function preparePageQuery(name: string, filter?: SQL) {
    return database
      .select(summaryColumns)
      .from(parcels)
      .where(
        and(
          isVisibleToSeller,
          lt(parcels.sequence, sql.placeholder('cursor')),
          matchesSearch,
          filter,
        ),
      )
      .orderBy(desc(parcels.sequence))
      .limit(PAGE_SIZE + 1)
      .prepare(name);
  }
  const allPageQuery = preparePageQuery('parcel_page');
  const statusPageQuery = preparePageQuery(
    'parcel_page_by_status',
    eq(parcels.status, sql.placeholder('status')),
  );
  const attentionPageQuery = preparePageQuery('parcel_page_by_attention', needsAttention);
  const countsQuery = database
    .select({
      statusCounts: sellers.statusCounts,
      attentionCount: database.$count(parcels, and(isVisibleToSeller, needsAttention)),
    })
    .from(sellers)
    .where(eq(sellers.id, sql.placeholder('sellerId')))
    .prepare('parcel_counts');
  const parcelQuery = database
    .select()
    .from(parcels)
    .where(and(eq(parcels.id, sql.placeholder('parcelId')), isVisibleToSeller))
    .prepare('parcel_by_id');
  const eventsQuery = database
    .select()
    .from(events)
    .where(eq(events.parcelId, sql.placeholder('parcelId')))
    .orderBy(events.id)
    .prepare('events_by_parcel');

  function selectPageQuery(status: ParcelListQuery['status']) {
    if (!status) return allPageQuery;
    return status === 'needs_attention' ? attentionPageQuery : statusPageQuery;
  }

  async function listParcels(
    sellerId: string,
    {status, search = '', cursor}: ParcelListQuery,
  ): Promise<ParcelPage> {
    const now = clock.now();
    const parameters = {
      sellerId,
      status,
      // Text without a letter or digit matches no code; an empty search matches all.
      search: compactParcelCode(search) || (search.trim() && '?'),
      cursor: cursor ?? Number.MAX_SAFE_INTEGER,
      now,
      today: toLocalDate(now),
    };
    const [rows, [counts]] = await Promise.all([
      selectPageQuery(status).execute(parameters),
      cursor ? [] : countsQuery.execute(parameters),
    ]);
    const {items, nextCursor} = toCursorPage(rows, PAGE_SIZE, ({sequence}) => sequence);
    return {
      items: items.map(row => toParcelSummary(row, now)),
      nextCursor,
      statusCounts: counts && {...counts.statusCounts, needs_attention: counts.attentionCount},
    };
  }

  async function getParcel({sellerId, parcelId}: ParcelReference): Promise<ParcelState> {
    const [parcel] = await parcelQuery.execute({sellerId, parcelId});
    if (!parcel) throw new ApiError('not_found');
    return {parcel, events: await eventsQuery.execute({parcelId}), now: clock.now()};
  }

  return {listParcels, getParcel};
}
