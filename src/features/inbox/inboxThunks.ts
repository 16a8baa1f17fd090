import {generatedApi, type InboxItem, type InboxUpdates} from '../../services/generatedApi';
import {inboxApi} from '../../services/inboxApi';
import {refreshParcels} from '../../services/parcelsApi';
import type {AppThunk} from '../../store';
import {latestIdReceived, permissionRequested} from './inboxSlice';

/** Refreshes the data that a poll shows to be stale. Returns the unseen items, oldest first. */
export function applyInboxUpdates(updates: InboxUpdates): AppThunk<InboxItem[]> {
  return (dispatch, getState) => {
    const state = getState();
    const newItems = updates.items.filter(({id}) => id > (state.inbox.latestId ?? 0)).reverse();
    dispatch(latestIdReceived(updates.latestId));

    const seller = generatedApi.endpoints.getSeller.select()(state).data;
    if (newItems.length > 0 || updates.unreadCount !== seller?.unreadNotificationCount) {
      dispatch(inboxApi.util.invalidateTags(['Inbox', 'Seller', 'Plan']));
    }
    const parcelIds = newItems.flatMap(item => item.targetParcelId ?? []);
    if (parcelIds.length > 0) dispatch(refreshParcels(parcelIds));
    return newItems;
  };
}

/** Prompts once. A seller who declines can allow notifications in the system settings. */
export function requestNotificationPermission(): AppThunk {
  return (dispatch, getState, {device}) => {
    if (getState().inbox.hasRequestedPermission) return;
    dispatch(permissionRequested());
    device.permissions.request('notifications').catch(device.reportError);
  };
}
