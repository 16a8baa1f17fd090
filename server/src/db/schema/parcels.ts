import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../columns.ts';
import {sellers} from './sellers.ts';

export const parcelModeEnum = pgEnum('parcel_mode', ['carrier', 'self']);
export const parcelStatusEnum = pgEnum('parcel_status', [
  'registered',
  'in_transit',
  'delivered',
  'cancelled',
  'failed',
]);
export const conditionEnum = pgEnum('parcel_condition', ['intact', 'damaged']);
export const noShowReasonEnum = pgEnum('no_show_reason', [
  'buyer_absent',
  'carrier_absent',
  'parcel_lost',
]);
export const pinPurposeEnum = pgEnum('pin_purpose', ['pickup', 'collection', 'carrier_change']);
export const disputePartyEnum = pgEnum('dispute_party', ['seller', 'buyer', 'carrier']);
export const disputeOutcomeEnum = pgEnum('dispute_outcome', [
  'delivery_confirmed',
  'not_delivered',
  'damaged_in_transit',
  'settled',
  'inconclusive',
]);
export const eventTypeEnum = pgEnum('event_type', [
  'registered',
  'pickup_confirmed',
  'collection_confirmed',
  'pin_wrong',
  'pin_resent',
  'sms_failed',
  'carrier_change_started',
  'carrier_change_abandoned',
  'carrier_changed',
  'office_changed',
  'eta_changed',
  'buyer_phone_changed',
  'cancel_requested',
  'cancel_confirmed',
  'cancel_denied',
  'cancel_expired',
  'no_show',
  'dispute_opened',
  'problem_reported',
  'dispute_closed',
]);

export type ParcelStatus = (typeof parcelStatusEnum.enumValues)[number];
export type Condition = (typeof conditionEnum.enumValues)[number];
export type NoShowReason = (typeof noShowReasonEnum.enumValues)[number];
export type PinPurpose = (typeof pinPurposeEnum.enumValues)[number];
export type DisputeParty = (typeof disputePartyEnum.enumValues)[number];
export type DisputeOutcome = (typeof disputeOutcomeEnum.enumValues)[number];
export type EventType = (typeof eventTypeEnum.enumValues)[number];

/** The API schema `EventData` documents which event types carry each property. */
export interface EventData {
  purpose?: PinPurpose;
  attemptNumber?: number;
  resendNumber?: number;
  waybillNumber?: string;
  condition?: Condition;
  note?: string;
  oldValue?: string;
  newValue?: string;
  changeCount?: number;
  isHandover?: boolean;
  reason?: NoShowReason;
  openedBy?: DisputeParty;
  reportedBy?: DisputeParty;
  outcome?: DisputeOutcome;
}

export const parcels = pgTable(
  'parcels',
  {
    id: uuid().primaryKey(),
    /** Registration order, and the list's cursor. */
    sequence: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
    code: text().notNull().unique(),
    sellerId: uuid()
      .notNull()
      .references(() => sellers.id),
    description: text().notNull(),
    photoKeys: uuid().array().notNull(),
    buyerPhone: text().notNull(),
    buyerName: text(),
    previousBuyerPhone: text(),
    declaredValueTzs: integer().notNull(),
    destinationCity: text().notNull(),
    mode: parcelModeEnum().notNull(),
    carrierPhone: text(),
    /** The next carrier, until that carrier's PIN is confirmed. */
    pendingCarrierPhone: text(),
    office: text(),
    waybillNumber: text(),
    pickedUpAt: instant(),
    etaDate: date(),
    status: parcelStatusEnum().notNull().default('registered'),
    condition: conditionEnum(),
    noShowReason: noShowReasonEnum(),
    changeCount: integer().notNull().default(0),
    /** True from a failed PIN SMS until the next accepted one. */
    hasSmsFailure: boolean().notNull().default(false),
    /** Set while a cancellation request awaits the buyer. */
    cancelRequestExpiresAt: instant(),
    lastEventType: eventTypeEnum().notNull(),
    lastEventAt: instant().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** Set when personal data is erased; the required text columns are then empty strings. */
    anonymizedAt: instant(),
    /** A deleted parcel keeps its row, anonymised, so that its id and code stay reserved. */
    deletedAt: instant(),
  },
  table => [
    // The last two columns of these indexes let a search by code read only the index.
    index('parcels_list_index').on(table.sellerId, table.sequence, table.code, table.anonymizedAt),
    index('parcels_status_list_index').on(
      table.sellerId,
      table.status,
      table.sequence,
      table.code,
      table.anonymizedAt,
    ),
    index('parcels_open_index')
      .on(table.sellerId, table.sequence)
      .where(sql`${table.status} in ('registered', 'in_transit')`),
    index('parcels_export_index')
      .on(table.sellerId, table.createdAt)
      .where(sql`${table.anonymizedAt} is null`),
    index().on(table.buyerPhone, table.sellerId),
    index().on(table.carrierPhone, table.sequence),
    index('parcels_previous_buyer_index')
      .on(table.previousBuyerPhone, table.sequence)
      .where(sql`${table.previousBuyerPhone} is not null`),
    index('parcels_pending_carrier_index')
      .on(table.pendingCarrierPhone, table.sequence)
      .where(sql`${table.pendingCarrierPhone} is not null`),
    check('parcels_change_count', sql`${table.changeCount} between 0 and 3`),
    check('parcels_declared_value', sql`${table.declaredValueTzs} between 1 and 50000000`),
    check(
      'parcels_condition',
      sql`(${table.status} = 'delivered') = (${table.condition} is not null)`,
    ),
    check(
      'parcels_no_show_reason',
      sql`(${table.status} = 'failed') = (${table.noShowReason} is not null)`,
    ),
    check('parcels_self_carry', sql`${table.mode} = 'carrier' or ${table.status} <> 'in_transit'`),
    check('parcels_distinct_phones', sql`${table.carrierPhone} <> ${table.buyerPhone}`),
  ],
);

export const events = pgTable(
  'events',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    parcelId: uuid()
      .notNull()
      .references(() => parcels.id),
    type: eventTypeEnum().notNull(),
    at: instant().notNull(),
    actorPhoneMasked: text(),
    photoKeys: uuid().array().notNull().default([]),
    data: jsonb().$type<EventData>().notNull().default({}),
  },
  table => [index().on(table.parcelId, table.id)],
);

export type Parcel = typeof parcels.$inferSelect;
export type ParcelEvent = typeof events.$inferSelect;
