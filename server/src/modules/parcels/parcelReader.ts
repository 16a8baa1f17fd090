import {and, desc, eq, getTableColumns, inArray, isNull, lt, sql, type SQL} from 'drizzle-orm';
import {selectJsonRow} from '../../db/jsonRow.ts';
import {events, parcels, type ParcelEvent} from '../../db/schema/parcels.ts';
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

const statusCounts = sql<ParcelPage['statusCounts']>`(
  select ${sellers.statusCounts} || jsonb_build_object('needs_attention', (
    select count(*) from ${parcels} where ${and(isVisibleToSeller, needsAttention)}))
  from ${sellers} where ${eq(sellers.id, sql.placeholder('sellerId'))}
)`;

/** The first row of the first page carries the counts, which saves a round trip. */
const statusCountsOnFirstRow = sql<ParcelPage['statusCounts'] | null>`case
  when ${sql.placeholder('isFirstPage')} and row_number() over (order by ${parcels.sequence} desc) = 1
  then ${statusCounts} end`;

type EventJson = Omit<ParcelEvent, 'parcelId' | 'at'> & {at: string};

/** Selected with the parcel, so that both come from one round trip and one snapshot. */
const eventsJson = sql<EventJson[]>`(
  select json_agg(
    json_build_object(
      'id', ${events.id}, 'type', ${events.type}, 'at', ${events.at}, 'data', ${events.data},
      'actorPhoneMasked', ${events.actorPhoneMasked}, 'photoKeys', ${events.photoKeys}
    ) order by ${events.id}
  )
  from ${events} where ${events.parcelId} = ${sql.placeholder('parcelId')}
)`;

/** Prepares the statements of the two most frequent requests once per process. */
export function createParcelReader({database, clock}: Pick<Dependencies, 'database' | 'clock'>) {
  function preparePageQueries(name: string, filter?: SQL) {
    const isOnPage = and(
      isVisibleToSeller,
      lt(parcels.sequence, sql.placeholder('cursor')),
      filter,
    );
    // Selecting only the code lets a search scan the seller's index without reading every row.
    const matchingCodes = database
      .select({code: parcels.code})
      .from(parcels)
      .where(and(isOnPage, matchesSearch))
      .orderBy(desc(parcels.sequence))
      .limit(PAGE_SIZE + 1);
    const selectPage = (condition?: SQL) =>
      database
        .select({parcel: selectJsonRow(summaryColumns), statusCounts: statusCountsOnFirstRow})
        .from(parcels)
        .where(condition)
        .orderBy(desc(parcels.sequence))
        .limit(PAGE_SIZE + 1);
    return {
      listQuery: selectPage(isOnPage).prepare(name),
      searchQuery: selectPage(inArray(parcels.code, matchingCodes)).prepare(`${name}_search`),
    };
  }
  const allPageQueries = preparePageQueries('parcel_page');
  const statusPageQueries = preparePageQueries(
    'parcel_page_by_status',
    eq(parcels.status, sql.placeholder('status')),
  );
  const attentionPageQueries = preparePageQueries('parcel_page_by_attention', needsAttention);
  const countsQuery = database
    .select({statusCounts})
    .from(sellers)
    .where(eq(sellers.id, sql.placeholder('sellerId')))
    .prepare('parcel_counts');
  const parcelQuery = database
    .select({parcel: selectJsonRow(getTableColumns(parcels)), eventsJson})
    .from(parcels)
    .where(and(eq(parcels.id, sql.placeholder('parcelId')), isVisibleToSeller))
    .prepare('parcel_by_id');

  function selectPageQueries(status: ParcelListQuery['status']) {
    if (!status) return allPageQueries;
    return status === 'needs_attention' ? attentionPageQueries : statusPageQueries;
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
      isFirstPage: !cursor,
      now,
      today: toLocalDate(now),
    };
    const {listQuery, searchQuery} = selectPageQueries(status);
    const rows = await (parameters.search ? searchQuery : listQuery).execute(parameters);
    const [firstRow] = rows.length > 0 || cursor ? rows : await countsQuery.execute(parameters);
    const {items, nextCursor} = toCursorPage(rows, PAGE_SIZE, ({parcel}) => parcel.sequence);
    return {
      items: items.map(({parcel}) => toParcelSummary(parcel, now)),
      nextCursor,
      statusCounts: firstRow?.statusCounts ?? undefined,
    };
  }

  async function getParcel({sellerId, parcelId}: ParcelReference): Promise<ParcelState> {
    const [row] = await parcelQuery.execute({sellerId, parcelId});
    if (!row) throw new ApiError('not_found');
    const parcelEvents = row.eventsJson.map(event => ({
      parcelId,
      ...event,
      at: new Date(event.at),
    }));
    return {parcel: row.parcel, events: parcelEvents, now: clock.now()};
  }

  return {listParcels, getParcel};
}
