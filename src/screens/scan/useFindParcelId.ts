import {parcelsApi} from '../../services/parcelsApi';

/** Returns a function that resolves to the id of the seller's parcel with `code`, or to undefined. */
export function useFindParcelId() {
  const {data: cachedList} = parcelsApi.endpoints.listParcelPages.useInfiniteQueryState({});
  const [searchParcels] = parcelsApi.useLazyListParcelsQuery();

  return async (code: string): Promise<string | undefined> => {
    const hasCode = (parcel: {code: string}) => parcel.code === code;
    const cachedParcel = cachedList?.pages.flatMap(page => page.items).find(hasCode);
    if (cachedParcel) return cachedParcel.id;
    const {items} = await searchParcels({search: code}).unwrap();
    return items.find(hasCode)?.id;
  };
}
