import {sql} from 'drizzle-orm';
import {index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {parcels} from './parcels.ts';
import {sellers} from './sellers.ts';

export const photoSourceEnum = pgEnum('photo_source', ['camera', 'gallery']);

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    /** Null for an unattached upload and for a verification image. */
    parcelId: uuid().references(() => parcels.id),
    source: photoSourceEnum().notNull(),
    sha256: text().notNull(),
    createdAt: instant().notNull(),
    attachedAt: instant(),
  },
  table => [
    index().on(table.sellerId, table.attachedAt),
    index().on(table.parcelId),
    index()
      .on(table.createdAt)
      .where(sql`${table.attachedAt} is null`),
  ],
);

export type Media = typeof media.$inferSelect;
