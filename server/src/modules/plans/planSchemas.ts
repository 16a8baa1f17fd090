import {Type, type Static} from 'typebox';
import {paidPlanEnum, paymentFailureEnum, paymentStateEnum} from '../../db/schema/plans.ts';
import {
  allowNull,
  defineBody,
  defineEnum,
  defineSchema,
  Instant,
  PhoneInput,
} from '../../lib/schemas.ts';
import {PlanSchema, QuotaSchema} from '../sellers/sellerSchemas.ts';

const PaidPlanSchema = defineSchema('PaidPlan', defineEnum(paidPlanEnum.enumValues));

const PlanOfferSchema = defineSchema(
  'PlanOffer',
  Type.Object({
    plan: PaidPlanSchema,
    kind: defineEnum(['new', 'renewal', 'upgrade', 'after_expiry']),
    priceTzs: Type.Integer(),
    periodDays: Type.Integer(),
    parcelsPerMonth: Type.Integer(),
    pinsPerHour: Type.Integer(),
    hasReputationApi: Type.Boolean(),
    forfeitedDays: Type.Integer({description: 'The days of the current plan that are lost.'}),
    expiresAt: Type.String({format: 'date-time', description: 'The expiry after payment.'}),
    remainingParcels: Type.Integer({description: "This month's quota left after payment."}),
  }),
);

export const PaymentSchema = defineSchema(
  'Payment',
  Type.Object({
    id: Type.String(),
    plan: PaidPlanSchema,
    payerPhone: Type.String(),
    amountTzs: Type.Integer(),
    reference: Type.String(),
    state: defineEnum(paymentStateEnum.enumValues),
    failureReason: allowNull(defineEnum(paymentFailureEnum.enumValues)),
    retryInSeconds: Type.Integer({description: 'Until another payment can start; 0 when it can.'}),
    periodStart: allowNull(Instant),
    periodEnd: allowNull(Instant),
    createdAt: Instant,
  }),
);

export const PlanOverviewSchema = defineSchema(
  'PlanOverview',
  Type.Object({
    plan: PlanSchema,
    expiresAt: allowNull(Instant),
    daysLeft: allowNull(Type.Integer()),
    isExpiring: Type.Boolean(),
    deferredProDays: Type.Integer({description: 'Paid Pro days that start after expiresAt.'}),
    quota: QuotaSchema,
    isQuotaLow: Type.Boolean(),
    offers: Type.Array(PlanOfferSchema),
    suggestedPlan: PaidPlanSchema,
    payments: Type.Array(PaymentSchema, {description: 'The latest 50, newest first.'}),
    supportContact: Type.String({description: 'The email address or phone number for refunds.'}),
  }),
);

export const PaymentRequestSchema = defineSchema(
  'PaymentRequest',
  defineBody({plan: PaidPlanSchema, payerPhone: PhoneInput}),
);

export type PlanOffer = Static<typeof PlanOfferSchema>;
export type Payment = Static<typeof PaymentSchema>;
export type PlanOverview = Static<typeof PlanOverviewSchema>;
export type PaymentRequest = Static<typeof PaymentRequestSchema>;
