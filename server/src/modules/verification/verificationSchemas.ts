import {Type, type Static} from 'typebox';
import {allowNull, defineBody, defineSchema, Instant, Uuid} from '../../lib/schemas.ts';
import {VerificationStateSchema} from '../sellers/sellerSchemas.ts';

export const VerificationSchema = defineSchema(
  'Verification',
  Type.Object({
    state: VerificationStateSchema,
    reason: allowNull(Type.String({description: "The reviewer's reason for a rejection."})),
    submittedAt: allowNull(Instant),
    reviewedAt: allowNull(Instant),
    imageRetentionDays: Type.Integer({description: 'Counted from reviewedAt.'}),
  }),
);

export const NewVerificationSchema = defineSchema(
  'NewVerification',
  defineBody({
    hasConsented: Type.Unsafe<true>({type: 'boolean', enum: [true]}),
    idNumber: Type.String({maxLength: 60, description: 'A NIDA number, as typed.'}),
    selfieKey: Uuid,
    licenceKey: Uuid,
  }),
);

export type VerificationResponse = Static<typeof VerificationSchema>;
export type NewVerification = Static<typeof NewVerificationSchema>;
