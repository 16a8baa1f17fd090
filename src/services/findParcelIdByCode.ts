import type {AppThunk} from '../store';
import {parcelsApi} from './parcelsApi';

/** A thunk that resolves to the id of the seller's parcel with `code`, or to undefined if none. */
export function findParcelIdByCode(code: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const cachedList = parcelsApi.endpoints.listParcelPages.select({})(getState()).data;
    const cachedParcel = cachedList?.pages.flatMap(page => page.items).find(parcel => parcel.code === code);
    if (cachedParcel) return cachedParcel.id;

    const request = parcelsApi.endpoints.listParcels.initiate({search: code}, {subscribe: false, forceRefetch: true});
    const {items} = await dispatch(request).unwrap();
    return items.find(parcel => parcel.code === code)?.id;
  };
}
