import {addEventListener, configure} from '@react-native-community/netinfo';
import type {Connectivity} from '../types';

export function createConnectivity(): Connectivity {
  // The default reachability probe spends the seller's data on requests to a third party.
  configure({reachabilityShouldRun: () => false});

  return {
    // An unknown state (null) counts as online, so that it never blocks a handover.
    subscribe: listener => addEventListener(state => listener(state.isConnected !== false)),
  };
}
