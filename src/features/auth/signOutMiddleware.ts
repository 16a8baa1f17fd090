import {createListenerMiddleware} from '@reduxjs/toolkit';
import type {Device} from '../../device/types';
import {api} from '../../services/api';
import {signedOut} from './authSlice';

/** Removes the seller's data from the phone, whether the seller or the server ended the session. */
export function createSignOutMiddleware(device: Device) {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: signedOut,
    effect: async (_action, {dispatch}) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        device.keychain.clearRefreshToken(),
        device.files.clearAll(),
        device.notifications.clearAll(),
      ]).catch(device.reportError);
    },
  });
  return listener.middleware;
}
