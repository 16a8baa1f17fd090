import {Type, type Static} from 'typebox';
import {planEnum, verificationStateEnum} from '../../db/schema/sellers.ts';
import {
  allowNull,
  CalendarDate,
  defineBody,
  defineEnum,
  defineSchema,
  Instant,
  LanguageSchema,
} from '../../lib/schemas.ts';
import {CityInput} from '../cities/cities.ts';

export const PlanSchema = defineSchema('Plan', defineEnum(planEnum.enumValues));
export const VerificationStateSchema = defineSchema(
  'VerificationState',
  defineEnum(verificationStateEnum.enumValues),
);

export const QuotaSchema = defineSchema(
  'Quota',
  Type.Object({
    limit: Type.Integer(),
    used: Type.Integer(),
    remaining: Type.Integer(),
    resetDate: allowNull(CalendarDate),
  }),
);

export const SellerSchema = defineSchema(
  'Seller',
  Type.Object({
    id: Type.String(),
    phone: Type.String(),
    displayName: allowNull(Type.String()),
    handle: allowNull(Type.String({description: 'Null until the profile is set up.'})),
    city: allowNull(Type.String()),
    publicUrl: allowNull(Type.String()),
    smsLanguage: LanguageSchema,
    plan: PlanSchema,
    planExpiresAt: allowNull(Instant),
    quota: QuotaSchema,
    confirmedDeliveries: Type.Integer(),
    damagedDeliveries: Type.Integer(),
    trusted: Type.Boolean(),
    deliveriesToTrusted: Type.Integer({description: 'Intact deliveries needed for the badge.'}),
    verification: VerificationStateSchema,
    unreadNotificationCount: Type.Integer(),
    createdAt: Instant,
  }),
);

export const SellerChangesSchema = defineSchema(
  'SellerChanges',
  defineBody({
    displayName: Type.Optional(Type.String({maxLength: 60})),
    handle: Type.Optional(Type.String({maxLength: 60})),
    city: Type.Optional(CityInput),
    smsLanguage: Type.Optional(LanguageSchema),
  }),
);

export type SellerResponse = Static<typeof SellerSchema>;
export type SellerChanges = Static<typeof SellerChangesSchema>;
