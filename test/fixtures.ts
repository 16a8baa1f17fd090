import type {
  ParcelDetail,
  ParcelEvent,
  ParcelPage,
  ParcelSummary,
  Seller,
} from '../src/services/generatedApi';

/** The clock at the start of each Jest test: 10:42 on Sunday in Dar es Salaam. */
export const NOW = '2027-01-10T07:42:00.000Z';
export const PARCEL_ID = '11111111-1111-4111-8111-111111111111';

export function createSeller(overrides: Partial<Seller> = {}): Seller {
  return {
    id: 'seller-1',
    phone: '+255712345678',
    displayName: 'Neema Fashion',
    handle: 'neema-fashion',
    city: 'Dar es Salaam',
    publicUrl: 'https://kabidhi.test/s/neema-fashion',
    smsLanguage: 'sw',
    plan: 'pro',
    planExpiresAt: '2027-02-03T07:00:00.000Z',
    quota: {limit: 20, used: 6, remaining: 14, resetDate: '2027-02-01'},
    confirmedDeliveries: 17,
    damagedDeliveries: 0,
    trusted: false,
    deliveriesToTrusted: 3,
    verification: 'none',
    unreadNotificationCount: 0,
    createdAt: '2026-11-02T07:00:00.000Z',
    ...overrides,
  };
}

export function createEvent(overrides: Partial<ParcelEvent> = {}): ParcelEvent {
  return {
    id: 1,
    type: 'registered',
    at: '2027-01-10T04:55:00.000Z',
    actorPhoneMasked: null,
    photoKeys: [],
    data: {},
    ...overrides,
  };
}

/** A list card, with none of the fields that only a detail has. */
export function createParcelCard(overrides: Partial<ParcelSummary> = {}): ParcelSummary {
  return {
    id: PARCEL_ID,
    code: 'MWZ-7K4Q',
    description: 'Running shoes, 2 pairs',
    photoKeys: [],
    buyerPhoneMasked: '0754 ••• 218',
    destinationCity: 'Mwanza',
    mode: 'carrier',
    status: 'registered',
    condition: null,
    noShowReason: null,
    custodyState: 'with_seller',
    attentionReason: null,
    lastEventType: 'registered',
    lastEventAt: createEvent().at,
    ...overrides,
  };
}

/** A registered parcel that travels with a carrier. It also serves as a list item. */
export function createParcel(overrides: Partial<ParcelDetail> = {}): ParcelDetail {
  const event = createEvent();
  return {
    ...createParcelCard(),
    publicUrl: 'https://kabidhi.test/p/MWZ-7K4Q',
    buyerPhone: '+255754111218',
    buyerName: null,
    declaredValueTzs: 145_000,
    carrierPhone: '+255713333560',
    pendingCarrierPhone: null,
    office: null,
    waybillNumber: null,
    etaDate: null,
    noShowAvailableDate: null,
    changeCount: 0,
    changeLimit: 3,
    pinAttemptLimit: 5,
    pinResendLimit: 3,
    cancelRequestExpiresInSeconds: null,
    hasOpenDispute: false,
    custodyChain: [
      {role: 'seller', state: 'confirmed', at: event.at, phoneMasked: null},
      {role: 'carrier', state: 'pending', at: null, phoneMasked: '0713 ••• 560'},
      {role: 'buyer', state: 'pending', at: null, phoneMasked: '0754 ••• 218'},
    ],
    availableActions: [],
    blockedActions: [],
    events: [event],
    createdAt: event.at,
    ...overrides,
  };
}

export function createParcelPage(
  items: ParcelSummary[],
  nextCursor: string | null = null,
): ParcelPage {
  const countStatus = (status: string) => items.filter(item => item.status === status).length;
  return {
    items,
    nextCursor,
    statusCounts: {
      registered: countStatus('registered'),
      in_transit: countStatus('in_transit'),
      delivered: countStatus('delivered'),
      cancelled: countStatus('cancelled'),
      failed: countStatus('failed'),
      needs_attention: items.filter(item => item.attentionReason).length,
    },
  };
}

export const CITIES = [
  {prefix: 'DAR', name: 'Dar es Salaam', region: 'Dar es Salaam', aliases: ['DSM', 'Kariakoo']},
  {prefix: 'ARU', name: 'Arusha', region: 'Arusha', aliases: ['Chuga']},
  {prefix: 'KRT', name: 'Karatu', region: 'Arusha', aliases: []},
  {prefix: 'MWZ', name: 'Mwanza', region: 'Mwanza', aliases: ['Rock City']},
];
