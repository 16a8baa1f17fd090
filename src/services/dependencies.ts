import type {Device} from '../device/types';
import type {sendUpload} from './sendUpload';

/** The `extra` argument of every thunk, query and listener. */
export interface Dependencies {
  device: Device;
  apiBaseUrl: string;
  fetchFn: typeof fetch;
  uploadFn: typeof sendUpload;
}
