import {pgTable, uuid} from 'drizzle-orm/pg-core';

/** Keys whose `media` row is deleted and whose files are still in storage. */
export const mediaDeletions = pgTable('media_deletions', {key: uuid().primaryKey()});
