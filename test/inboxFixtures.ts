import type {InboxItem, InboxPage, NotificationKind} from '../src/services/generatedApi';
import {NOW, PARCEL_ID} from './fixtures';

const parcelCode = 'MWZ-7K4Q';

/** The data that the server sends with each kind. */
export const ITEM_DATA: Record<NotificationKind, InboxItem['data']> = {
  cancel_denied: {parcelCode},
  pin_expired: {parcelCode, purpose: 'pickup'},
  verification_approved: {},
  plan_activated: {plan: 'pro', date: '2027-02-03'},
  quota_warning: {plan: 'free', remainingCount: 1},
  cancel_confirmed: {parcelCode},
  cancel_expired: {parcelCode},
  sms_failed: {parcelCode, purpose: 'collection'},
  dispute_opened: {parcelCode, openedBy: 'buyer'},
  dispute_closed: {parcelCode, outcome: 'settled'},
  quota_reached: {plan: 'business', remainingCount: 0, date: '2027-02-01'},
  plan_expiring: {plan: 'business', date: '2027-02-03'},
  plan_expired: {plan: 'pro', date: '2027-02-03'},
  payment_failed: {plan: 'pro'},
  trusted_earned: {},
  verification_rejected: {},
};

export function createInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  const {kind = 'cancel_denied'} = overrides;
  const data = ITEM_DATA[kind];
  return {
    id: 1,
    kind,
    data,
    targetParcelId: data.parcelCode ? PARCEL_ID : null,
    read: false,
    createdAt: NOW,
    ...overrides,
  };
}

export function createInboxPage(items: InboxItem[], nextCursor: string | null = null): InboxPage {
  return {items, nextCursor, unreadCount: items.filter(item => !item.read).length};
}
