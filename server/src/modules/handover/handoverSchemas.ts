import {Type, type Static} from 'typebox';
import {challengeStateEnum} from '../../db/schema/handover.ts';
import {defineBody, defineEnum, defineSchema, Otp, PhoneInput, Uuid} from '../../lib/schemas.ts';
import {ConditionSchema, PinPurposeSchema} from '../parcels/parcelSchemas.ts';
import {MAX_RESEND_COUNT} from './challengeRules.ts';

export const ChallengeSchema = defineSchema(
  'PinChallenge',
  Type.Object({
    challengeId: Type.String(),
    purpose: PinPurposeSchema,
    recipientPhone: Type.String(),
    state: defineSchema('ChallengeState', defineEnum(challengeStateEnum.enumValues)),
    attemptLimit: Type.Integer(),
    attemptsLeft: Type.Integer(),
    resendCount: Type.Integer(),
    resendsLeft: Type.Integer(),
    expiresInSeconds: Type.Integer(),
    nextSendInSeconds: Type.Integer({
      description: 'Until a resend or, when resendsLeft is 0, until a new challenge can start.',
    }),
  }),
);

export const PinRequestSchema = defineSchema(
  'PinRequest',
  defineBody({
    purpose: PinPurposeSchema,
    carrierPhone: Type.Optional({...PhoneInput, description: 'Used if the parcel has no carrier.'}),
  }),
);

export const ResendRequestSchema = defineSchema(
  'PinResendRequest',
  defineBody({
    challengeId: Uuid,
    resendNumber: Type.Optional(
      Type.Integer({
        minimum: 1,
        maximum: MAX_RESEND_COUNT,
        description: 'resendCount + 1. Repeating a number returns the challenge and sends nothing.',
      }),
    ),
  }),
);

export const ConfirmationSchema = defineSchema(
  'PinConfirmation',
  defineBody({
    challengeId: Uuid,
    attemptId: Uuid,
    pin: Otp,
    photoKeys: Type.Array(Uuid, {minItems: 1, maxItems: 3, uniqueItems: true}),
    waybillNumber: Type.Optional(Type.String({maxLength: 40})),
    condition: Type.Optional(ConditionSchema),
    note: Type.Optional(Type.String({maxLength: 500})),
  }),
);

export type ChallengeResponse = Static<typeof ChallengeSchema>;
export type PinRequest = Static<typeof PinRequestSchema>;
export type ResendRequest = Static<typeof ResendRequestSchema>;
export type Confirmation = Static<typeof ConfirmationSchema>;
