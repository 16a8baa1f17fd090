import {boolean, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {sellers} from './sellers.ts';

/** One row per phone and purpose. Its row lock serialises sends and attempts across processes. */
export const codeSubjects = pgTable(
  'code_subjects',
  {
    subjectHash: text().primaryKey(),
    failureCount: integer().notNull().default(0),
    lockedUntil: instant(),
    updatedAt: instant().notNull(),
  },
  table => [index().on(table.updatedAt)],
);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: uuid().primaryKey(),
    subjectHash: text()
      .notNull()
      .references(() => codeSubjects.subjectHash, {onDelete: 'cascade'}),
    /** Null once the code is used or replaced. */
    codeHash: text(),
    /** The gateway neither accepted nor refused the SMS, which may have been sent. */
    isSendUnconfirmed: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  table => [index().on(table.subjectHash, table.sentAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    tokenHash: text().notNull().unique(),
    previousTokenHash: text().unique(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.sellerId), index().on(table.expiresAt)],
);
