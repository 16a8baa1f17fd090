import type {csvExport as english} from '../en/export';

export const csvExport: typeof english = {};
