import {useMemo} from 'react';
import type {ParcelSummary} from '../../services/generatedApi';
import {useParcelList, type ParcelFilters} from '../../services/parcelsApi';
import {parseParcelCode} from '../../utils/parcelCode';

export type StatusFilter = ParcelFilters['status'];

function compactCode(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '');
}

function matchesFilters(parcel: ParcelSummary, {status, search = ''}: ParcelFilters): boolean {
  const matchesStatus =
    status === 'needs_attention'
      ? parcel.attentionReason !== null
      : !status || parcel.status === status;
  return (
    matchesStatus &&
    compactCode(parcel.code).includes(compactCode(parseParcelCode(search) ?? search))
  );
}

/**
 * Returns the parcels that match `filters`. Until the server answers, and while it is unreachable,
 * they are the matches among the cached pages of the unfiltered list.
 */
export function useFilteredParcels({status, search}: ParcelFilters) {
  const unfilteredPages = useParcelList({}).currentData?.pages;
  const query = useParcelList({status, search});
  const pages = query.currentData?.pages;

  const parcels = useMemo(() => {
    if (pages) return pages.flatMap(page => page.items);
    const cachedParcels = unfilteredPages?.flatMap(page => page.items) ?? [];
    return cachedParcels.filter(parcel => matchesFilters(parcel, {status, search}));
  }, [pages, unfilteredPages, status, search]);

  return {
    query,
    parcels,
    statusCounts: pages?.[0]?.statusCounts ?? unfilteredPages?.[0]?.statusCounts,
    hasNoParcels: unfilteredPages?.[0]?.items.length === 0,
  };
}
