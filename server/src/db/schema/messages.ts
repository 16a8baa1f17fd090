import {sql} from 'drizzle-orm';
import {bigint, boolean, index, jsonb, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {parcels, type DisputeOutcome, type DisputeParty, type PinPurpose} from './parcels.ts';
import {sellers, type Plan} from './sellers.ts';

export const notificationKindEnum = pgEnum('notification_kind', [
  'cancel_confirmed',
  'cancel_denied',
  'cancel_expired',
  'pin_expired',
  'sms_failed',
  'quota_warning',
  'quota_reached',
  'plan_activated',
  'plan_expiring',
  'plan_expired',
  'payment_failed',
  'trusted_earned',
  'dispute_opened',
  'dispute_closed',
  'verification_approved',
  'verification_rejected',
]);

/** The values that the app inserts into its own translation of a notification. */
export interface NotificationData {
  parcelCode?: string;
  purpose?: PinPurpose;
  plan?: Plan;
  remainingCount?: number;
  /** YYYY-MM-DD: the plan's expiry or the quota's reset. */
  date?: string;
  openedBy?: DisputeParty;
  outcome?: DisputeOutcome;
}

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    kind: notificationKindEnum().notNull(),
    data: jsonb().$type<NotificationData>().notNull().default({}),
    targetParcelId: uuid().references(() => parcels.id),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.sellerId, table.id),
    index('notifications_unread_index')
      .on(table.sellerId)
      .where(sql`not ${table.read}`),
    index().on(table.targetParcelId),
  ],
);

/** SMS that the gateway has not accepted yet. Jobs refer to a row by id and hold no phone. */
export const queuedSms = pgTable('queued_sms', {
  id: uuid().primaryKey().defaultRandom(),
  sellerId: uuid().references(() => sellers.id),
  phone: text().notNull(),
  text: text().notNull(),
  createdAt: instant().notNull().defaultNow(),
  scheduledAt: instant().notNull().defaultNow(),
});

export type Notification = typeof notifications.$inferSelect;
