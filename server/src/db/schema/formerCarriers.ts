import {bigint, index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {parcels} from './parcels.ts';

/** The whole numbers of replaced carriers. Events hold only masked ones. */
export const formerCarriers = pgTable(
  'former_carriers',
  {
    phone: text().notNull(),
    /** Copies `parcels.sequence`, so that the primary key yields a phone's parcels in page order. */
    parcelSequence: bigint({mode: 'number'}).notNull(),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id),
  },
  table => [primaryKey({columns: [table.phone, table.parcelSequence]}), index().on(table.parcelId)],
);
