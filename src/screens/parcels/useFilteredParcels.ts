import {useMemo} from 'react';
import type {ParcelSummary} from '../../services/generatedApi';
import {useParcelList, type ParcelFilters} from '../../services/parcelListApi';
import {parseParcelCode} from '../../utils/parcelCode';
import {removeSpacingAndDashes} from '../../utils/typedText';

export type StatusFilter = ParcelFilters['status'];

function compactCode(text: string): string {
  return removeSpacingAndDashes(text).toUpperCase();
}

function matchesStatus(parcel: ParcelSummary, status: StatusFilter): boolean {
  if (status === 'needs_attention') return parcel.attentionReason !== null;
  return !status || parcel.status === status;
}

function matchesSearch({code}: ParcelSummary, search = ''): boolean {
  return compactCode(code).includes(compactCode(parseParcelCode(search) ?? search));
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
    const cachedParcels = (pages ?? unfilteredPages ?? []).flatMap(page => page.items);
    // A parcel's status can change after the server has put it on a page.
    return cachedParcels.filter(
      parcel => matchesStatus(parcel, status) && (pages || matchesSearch(parcel, search)),
    );
  }, [pages, unfilteredPages, status, search]);

  return {
    query,
    parcels,
    statusCounts: pages?.[0]?.statusCounts ?? unfilteredPages?.[0]?.statusCounts,
    hasNoParcels: unfilteredPages?.[0]?.items.length === 0,
  };
}
