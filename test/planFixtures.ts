import type {
  ApiKeyList,
  ExportRow,
  Payment,
  PlanOffer,
  PlanOverview,
} from '../src/services/generatedApi';

export function createOffers(
  pro: Partial<PlanOffer> = {},
  business: Partial<PlanOffer> = {},
): PlanOffer[] {
  const terms = {
    kind: 'new',
    periodDays: 30,
    forfeitedDays: 0,
    expiresAt: '2027-02-09T07:00:00.000Z',
  } as const;
  return [
    {
      ...terms,
      plan: 'pro',
      priceTzs: 10_000,
      parcelsPerMonth: 20,
      pinsPerHour: 30,
      hasReputationApi: false,
      remainingParcels: 17,
      ...pro,
    },
    {
      ...terms,
      plan: 'business',
      priceTzs: 60_000,
      parcelsPerMonth: 150,
      pinsPerHour: 100,
      hasReputationApi: true,
      remainingParcels: 147,
      ...business,
    },
  ];
}

/** The free plan at its limit. */
export function createPlanOverview(overrides: Partial<PlanOverview> = {}): PlanOverview {
  return {
    plan: 'free',
    expiresAt: null,
    daysLeft: null,
    isExpiring: false,
    deferredProDays: 0,
    quota: {limit: 3, used: 3, remaining: 0, resetDate: null},
    isQuotaLow: true,
    offers: createOffers(),
    suggestedPlan: 'pro',
    payments: [],
    supportContact: 'support@kabidhi.example',
    ...overrides,
  };
}

/** A payment whose prompt has just been sent. */
export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    plan: 'pro',
    payerPhone: '+255712345678',
    amountTzs: 10_000,
    reference: 'KB12AB34CD56',
    state: 'pending',
    failureReason: null,
    retryInSeconds: 300,
    periodStart: null,
    periodEnd: null,
    createdAt: '2027-01-10T07:00:00.000Z',
    ...overrides,
  };
}

export const PAID_PAYMENT = createPayment({
  state: 'paid',
  retryInSeconds: 0,
  periodStart: '2027-01-10T07:00:00.000Z',
  periodEnd: '2027-02-09T07:00:00.000Z',
});

export const DECLINED_PAYMENT = createPayment({
  state: 'failed',
  failureReason: 'declined',
  retryInSeconds: 0,
});

export function createApiKeyList(names: string[], overrides: Partial<ApiKeyList> = {}): ApiKeyList {
  return {
    items: names.map((name, index) => ({
      id: `key-${index}`,
      name,
      secretSuffix: `7Kq${index}`,
      createdAt: '2027-01-02T07:00:00.000Z',
      lastUsedAt: index === 0 ? '2027-01-04T07:00:00.000Z' : null,
    })),
    isEnabled: true,
    keyLimit: 5,
    requestsPerMinute: 60,
    endpointUrl: 'https://kabidhi.test/reputation/neema-fashion',
    ...overrides,
  };
}

export function createExportRow(overrides: Partial<ExportRow> = {}): ExportRow {
  return {
    code: 'MWZ-7K4Q',
    status: 'registered',
    condition: null,
    description: 'Running shoes, 2 pairs',
    buyerName: null,
    buyerPhone: '+255754111218',
    declaredValueTzs: 145_000,
    destinationCity: 'Mwanza',
    mode: 'carrier',
    carrierPhone: '+255713333560',
    office: null,
    waybillNumber: null,
    etaDate: null,
    noShowReason: null,
    damageNote: null,
    changeCount: 0,
    publicUrl: 'https://kabidhi.test/p/MWZ-7K4Q',
    events: [{type: 'registered', at: '2027-01-10T04:55:00.000Z'}],
    ...overrides,
  };
}
