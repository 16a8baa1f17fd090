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
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {sellers} from './sellers.ts';

export const paidPlanEnum = pgEnum('paid_plan', ['pro', 'business']);
export const paymentStateEnum = pgEnum('payment_state', ['pending', 'paid', 'failed']);
export const paymentFailureEnum = pgEnum('payment_failure', [
  'rejected',
  'declined',
  'wrong_amount',
  'unconfirmed',
]);

/** One mobile money payment for 30 days of a plan. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    plan: paidPlanEnum().notNull(),
    /** Null after account deletion. */
    payerPhone: text(),
    amountTzs: integer().notNull(),
    state: paymentStateEnum().notNull().default('pending'),
    failureReason: paymentFailureEnum(),
    /** Identifies the payment to the provider, and appears in the payer's USSD prompt. */
    reference: text().notNull().unique(),
    providerRef: text(),
    /** For an upgrade: the end of the Pro time that the seller agreed to forfeit. */
    forfeitedUntil: instant(),
    periodStart: instant(),
    periodEnd: instant(),
    createdAt: instant().notNull(),
    /** The time of the push, then of the latest status query. */
    checkedAt: instant().notNull(),
  },
  table => [
    index().on(table.sellerId, table.sequence),
    index('subscriptions_pending_index')
      .on(table.checkedAt)
      .where(sql`${table.state} = 'pending'`),
    check(
      'subscriptions_period',
      sql`(${table.state} = 'paid') = (${table.periodEnd} is not null)`,
    ),
    check(
      'subscriptions_failure_reason',
      sql`(${table.state} = 'failed') = (${table.failureReason} is not null)`,
    ),
  ],
);

/** The active keys of the reputation API. Revoking a key deletes its row. */
export const apiKeys = pgTable(
  'api_keys',
  {
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    id: uuid().notNull(),
    name: text().notNull(),
    secretHash: text().notNull().unique(),
    secretSuffix: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
    /** The requests in the clock minute of `lastUsedAt`. */
    minuteRequestCount: integer().notNull().default(0),
  },
  table => [primaryKey({columns: [table.sellerId, table.id]})],
);

export type Subscription = typeof subscriptions.$inferSelect;
export type PaidPlan = Subscription['plan'];
export type PaymentFailure = (typeof paymentFailureEnum.enumValues)[number];
export type ApiKey = typeof apiKeys.$inferSelect;
