import {sql} from 'drizzle-orm';
import {check, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {sellers, verificationStateEnum} from './sellers.ts';

/** A resubmission replaces the row and its id, so a review cannot apply to unseen documents. */
export const verifications = pgTable(
  'verifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    sellerId: uuid()
      .notNull()
      .unique()
      .references(() => sellers.id),
    encryptedIdNumber: text().notNull(),
    /** Both keys are null once the retention period has passed. */
    selfieKey: uuid(),
    licenceKey: uuid(),
    state: verificationStateEnum().notNull(),
    reason: text(),
    /** Also the time of the seller's consent. */
    submittedAt: instant().notNull(),
    reviewedAt: instant(),
  },
  table => [
    index('verifications_queue_index')
      .on(table.submittedAt)
      .where(sql`${table.reviewedAt} is null`),
    index('verifications_retention_index')
      .on(table.reviewedAt)
      .where(sql`${table.selfieKey} is not null`),
    check(
      'verifications_review',
      sql`(${table.state} = 'pending') = (${table.reviewedAt} is null)`,
    ),
    check(
      'verifications_reason',
      sql`(${table.state} = 'rejected') = (${table.reason} is not null)`,
    ),
  ],
);

export type Verification = typeof verifications.$inferSelect;
