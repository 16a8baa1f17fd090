import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {parcels} from './parcels.ts';
import {sellers} from './sellers.ts';

/** A reviewer is disabled and never deleted, so that the audit log keeps its names. */
export const reviewers = pgTable('reviewers', {
  id: uuid().primaryKey().defaultRandom(),
  username: text().notNull().unique(),
  phone: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
  disabledAt: instant(),
});

/** One row per reviewer and client address, so that a stranger locks out only their own address. */
export const passwordAttempts = pgTable(
  'password_attempts',
  {
    reviewerId: uuid()
      .notNull()
      .references(() => reviewers.id),
    addressHash: text().notNull(),
    /** Attempts since the last correct one. */
    attemptCount: integer().notNull(),
    lastAttemptAt: instant().notNull(),
  },
  table => [primaryKey({columns: [table.reviewerId, table.addressHash]})],
);

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  reviewerId: uuid()
    .notNull()
    .references(() => reviewers.id),
  /** False between the password and the SMS code. */
  isCodeConfirmed: boolean().notNull(),
  lastUsedAt: instant().notNull(),
  expiresAt: instant().notNull(),
});

export const auditActionEnum = pgEnum('audit_action', [
  'signed_in',
  'parcel_viewed',
  'photo_viewed',
  'photo_released',
  'photo_withdrawn',
  'dispute_closed',
  'id_number_viewed',
  'verification_image_viewed',
  'verification_approved',
  'verification_rejected',
]);

/** Holds only ids, so that an entry can outlive the account that it refers to. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    reviewerId: uuid()
      .notNull()
      .references(() => reviewers.id),
    action: auditActionEnum().notNull(),
    sellerId: uuid().references(() => sellers.id),
    parcelId: uuid().references(() => parcels.id),
    mediaKey: uuid(),
    at: instant().notNull(),
  },
  table => [index().on(table.parcelId, table.id)],
);

export type Reviewer = typeof reviewers.$inferSelect;
export type AuditAction = (typeof auditActionEnum.enumValues)[number];
