import {sql} from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {parcels, pinPurposeEnum} from './parcels.ts';
import {sellers} from './sellers.ts';

export const challengeStateEnum = pgEnum('challenge_state', [
  'sending',
  'sent',
  'failed',
  'locked',
  'expired',
  'verified',
]);

export const pinChallenges = pgTable(
  'pin_challenges',
  {
    id: uuid().primaryKey(),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id),
    purpose: pinPurposeEnum().notNull(),
    recipientPhone: text().notNull(),
    pinHash: text().notNull(),
    state: challengeStateEnum().notNull(),
    /** Wrong attempts at the current PIN. */
    attempts: integer().notNull().default(0),
    resendCount: integer().notNull().default(0),
    /** The `pin_sends` row of the current PIN. That row is deleted earlier, so no foreign key. */
    sendId: bigint({mode: 'number'}).notNull(),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** Set when the challenge is verified or a new one replaces it. */
    closedAt: instant(),
  },
  table => [
    index().on(table.parcelId),
    uniqueIndex('pin_challenges_open_index')
      .on(table.parcelId, table.purpose, table.recipientPhone)
      .where(sql`${table.closedAt} is null`),
    index('pin_challenges_active_index')
      .on(table.sentAt)
      .where(sql`${table.state} in ('sending', 'sent')`),
    check('pin_challenges_attempts', sql`${table.attempts} between 0 and 5`),
    check('pin_challenges_resend_count', sql`${table.resendCount} between 0 and 3`),
  ],
);

/** The result of each counted attempt, which a repeated `attemptId` returns. */
export const pinAttempts = pgTable(
  'pin_attempts',
  {
    challengeId: uuid()
      .notNull()
      .references(() => pinChallenges.id, {onDelete: 'cascade'}),
    attemptId: uuid().notNull(),
    /** Null for the correct PIN. */
    attemptsLeft: integer(),
  },
  table => [primaryKey({columns: [table.challengeId, table.attemptId]})],
);

/** One row per PIN SMS of the last hour. Rows outlive a deleted parcel, so that they still count. */
export const pinSends = pgTable(
  'pin_sends',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    sentAt: instant().notNull(),
  },
  table => [index().on(table.sellerId, table.sentAt)],
);

export type PinChallenge = typeof pinChallenges.$inferSelect;
export type ChallengeState = PinChallenge['state'];
