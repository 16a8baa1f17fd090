import type {sticker as english} from '../en/sticker';

export const sticker: typeof english = {};
