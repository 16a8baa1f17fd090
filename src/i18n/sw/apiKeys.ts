import type {apiKeys as english} from '../en/apiKeys';

export const apiKeys: typeof english = {};
