import type {Device} from '../device/types';

/** The `extra` argument of every thunk, query and listener. */
export interface Dependencies {
  device: Device;
  apiBaseUrl: string;
  fetchFn: typeof fetch;
}
