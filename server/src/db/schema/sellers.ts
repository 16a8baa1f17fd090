import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {languages} from '../../lib/language.ts';
import {instant} from '../columns.ts';

export const planEnum = pgEnum('plan', ['free', 'pro', 'business']);
export const languageEnum = pgEnum('language', languages);
export const verificationStateEnum = pgEnum('verification_state', [
  'none',
  'pending',
  'verified',
  'rejected',
]);

export const emptyStatusCounts = {
  registered: 0,
  in_transit: 0,
  delivered: 0,
  cancelled: 0,
  failed: 0,
};

export const sellers = pgTable(
  'sellers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after account deletion. */
    phone: text().unique(),
    displayName: text(),
    handle: text().unique(),
    /** Handles reserved by this account and by deleted accounts of the same phone. */
    handleCount: integer().notNull().default(0),
    city: text(),
    smsLanguage: languageEnum().notNull().default('sw'),
    /** The last purchased plan; getActivePlan applies its expiry. */
    plan: planEnum().notNull().default('free'),
    planExpiresAt: instant(),
    /** Paid Pro time that starts when the Business plan expires. */
    deferredProSeconds: integer().notNull().default(0),
    /** The expiry for which the seller has had the warning. */
    warnedExpiresAt: instant(),
    lifetimeParcels: integer().notNull().default(0),
    monthParcels: integer().notNull().default(0),
    monthKey: text().notNull(),
    statusCounts: jsonb().$type<typeof emptyStatusCounts>().notNull().default(emptyStatusCounts),
    confirmedDeliveries: integer().notNull().default(0),
    damagedDeliveries: integer().notNull().default(0),
    distinctBuyers: integer().notNull().default(0),
    trusted: boolean().notNull().default(false),
    verification: verificationStateEnum().notNull().default('none'),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  table => [
    index()
      .on(table.planExpiresAt)
      .where(sql`${table.plan} <> 'free'`),
    check('sellers_handle_format', sql`${table.handle} ~ '^[a-z0-9-]{3,30}$'`),
    check('sellers_damaged_count', sql`${table.damagedDeliveries} <= ${table.confirmedDeliveries}`),
  ],
);

/** Every handle that was ever used, as a keyed hash, so that none passes to another seller. */
export const handleReservations = pgTable('handle_reservations', {
  handleHash: text().primaryKey(),
  sellerId: uuid()
    .notNull()
    .references(() => sellers.id),
});

/** The limits used by deleted accounts, so that signing up again does not reset them. */
export const deletedPhones = pgTable('deleted_phones', {
  phoneHash: text().primaryKey(),
  lifetimeParcels: integer().notNull(),
  handleCount: integer().notNull(),
});

export const contacts = pgTable(
  'contacts',
  {
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    phone: text().notNull(),
    label: text(),
    lastUsedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.sellerId, table.phone]}),
    index().on(table.sellerId, table.lastUsedAt),
  ],
);

export type Seller = typeof sellers.$inferSelect;
export type Plan = Seller['plan'];
