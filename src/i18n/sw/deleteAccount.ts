import type {deleteAccount as english} from '../en/deleteAccount';

export const deleteAccount: typeof english = {};
