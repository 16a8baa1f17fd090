import {setupListeners} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../context/DeviceProvider';
import {connectivityChanged} from '../features/connectivity/connectivitySlice';
import {useAppStore} from './useAppStore';

/** Tells the store about connectivity and about the app's moves to and from the foreground. */
export function useRefetchTriggers() {
  const store = useAppStore();
  const {connectivity} = useDevice();

  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, {onFocus, onFocusLost, onOnline, onOffline}) => {
        const unsubscribe = connectivity.subscribe(isOnline => {
          if (isOnline === store.getState().connectivity.isOnline) return;
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        });
        const appStateSubscription = AppState.addEventListener('change', status =>
          dispatch(status === 'active' ? onFocus() : onFocusLost()),
        );
        return () => {
          unsubscribe();
          appStateSubscription.remove();
        };
      }),
    [connectivity, store],
  );
}
