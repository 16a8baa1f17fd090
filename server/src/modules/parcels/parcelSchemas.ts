import {Type, type Static} from 'typebox';
import {
  conditionEnum,
  disputeOutcomeEnum,
  disputePartyEnum,
  eventTypeEnum,
  noShowReasonEnum,
  parcelModeEnum,
  parcelStatusEnum,
  pinPurposeEnum,
} from '../../db/schema/parcels.ts';
import {
  allowNull,
  CalendarDate,
  Cursor,
  defineBody,
  defineEnum,
  defineSchema,
  Instant,
  NullableText,
  PhoneInput,
  Uuid,
} from '../../lib/schemas.ts';
import {ErrorCodeSchema} from '../../plugins/openApi.ts';
import {CityInput} from '../cities/cities.ts';
import {custodyRoles, custodyStates, linkStates} from './custody.ts';
import {parcelActions} from './parcelRules.ts';

export const ParcelStatusSchema = defineSchema(
  'ParcelStatus',
  defineEnum(parcelStatusEnum.enumValues),
);
export const ParcelModeSchema = defineSchema('ParcelMode', defineEnum(parcelModeEnum.enumValues));
export const ConditionSchema = defineSchema('Condition', defineEnum(conditionEnum.enumValues));
export const NoShowReasonSchema = defineSchema(
  'NoShowReason',
  defineEnum(noShowReasonEnum.enumValues),
);
export const PinPurposeSchema = defineSchema('PinPurpose', defineEnum(pinPurposeEnum.enumValues));
export const DisputePartySchema = defineSchema(
  'DisputeParty',
  defineEnum(disputePartyEnum.enumValues),
);
export const DisputeOutcomeSchema = defineSchema(
  'DisputeOutcome',
  defineEnum(disputeOutcomeEnum.enumValues),
);
export const EventTypeSchema = defineSchema('EventType', defineEnum(eventTypeEnum.enumValues));
export const OfficeInput = Type.String({maxLength: 60});

const ParcelActionSchema = defineSchema('ParcelAction', defineEnum(parcelActions));

const EventDataSchema = defineSchema(
  'EventData',
  Type.Partial(
    Type.Object({
      purpose: PinPurposeSchema,
      attemptNumber: Type.Integer({description: 'pin_wrong: 1 to pinAttemptLimit.'}),
      resendNumber: Type.Integer({description: 'pin_resent: 1 to pinResendLimit.'}),
      waybillNumber: Type.String({description: 'pickup_confirmed and carrier_changed.'}),
      condition: ConditionSchema,
      note: Type.String({description: 'collection_confirmed, problem_reported and dispute_*.'}),
      oldValue: Type.String({description: 'A masked phone, office or date; absent if blank.'}),
      newValue: Type.String({description: 'A masked phone, office or date.'}),
      changeCount: Type.Integer({description: 'Changes used, if this event used one.'}),
      isHandover: Type.Boolean({description: "carrier_changed: confirmed by the carrier's PIN."}),
      reason: NoShowReasonSchema,
      openedBy: DisputePartySchema,
      reportedBy: DisputePartySchema,
      outcome: DisputeOutcomeSchema,
    }),
  ),
);

const ParcelEventSchema = defineSchema(
  'ParcelEvent',
  Type.Object({
    id: Type.Integer(),
    type: EventTypeSchema,
    at: Instant,
    actorPhoneMasked: NullableText,
    photoKeys: Type.Array(Type.String()),
    data: EventDataSchema,
  }),
);

const CustodyNodeSchema = defineSchema(
  'CustodyNode',
  Type.Object({
    role: defineEnum(custodyRoles),
    state: defineEnum(linkStates),
    at: allowNull(Instant),
    phoneMasked: NullableText,
  }),
);

const attentionReasons = [
  'sms_failed',
  'cancel_pending',
  'carrier_change_pending',
  'past_eta',
] as const;

const summaryProperties = {
  id: Type.String(),
  code: Type.String(),
  description: Type.String(),
  photoKeys: Type.Array(Type.String()),
  buyerPhoneMasked: Type.String(),
  destinationCity: Type.String(),
  mode: ParcelModeSchema,
  status: ParcelStatusSchema,
  condition: allowNull(defineEnum(conditionEnum.enumValues)),
  noShowReason: allowNull(defineEnum(noShowReasonEnum.enumValues)),
  custodyState: defineSchema('CustodyState', defineEnum(custodyStates)),
  attentionReason: allowNull(defineEnum(attentionReasons)),
  lastEventType: EventTypeSchema,
  lastEventAt: Instant,
};

const ParcelSummarySchema = defineSchema('ParcelSummary', Type.Object(summaryProperties));

export const ParcelDetailSchema = defineSchema(
  'ParcelDetail',
  Type.Object({
    ...summaryProperties,
    publicUrl: Type.String(),
    buyerPhone: Type.String(),
    buyerName: NullableText,
    declaredValueTzs: Type.Integer(),
    carrierPhone: NullableText,
    pendingCarrierPhone: NullableText,
    office: NullableText,
    waybillNumber: NullableText,
    etaDate: allowNull(CalendarDate),
    noShowAvailableDate: allowNull(CalendarDate),
    changeCount: Type.Integer(),
    changeLimit: Type.Integer(),
    pinAttemptLimit: Type.Integer(),
    pinResendLimit: Type.Integer(),
    cancelRequestExpiresInSeconds: allowNull(Type.Integer()),
    hasOpenDispute: Type.Boolean(),
    custodyChain: Type.Array(CustodyNodeSchema),
    availableActions: Type.Array(ParcelActionSchema),
    blockedActions: Type.Array(Type.Object({action: ParcelActionSchema, reason: ErrorCodeSchema})),
    events: Type.Array(ParcelEventSchema, {description: 'Oldest first.'}),
    createdAt: Instant,
  }),
);

export const ParcelPageSchema = defineSchema(
  'ParcelPage',
  Type.Object({
    items: Type.Array(ParcelSummarySchema),
    nextCursor: NullableText,
    statusCounts: Type.Optional(
      Type.Object(
        {
          registered: Type.Integer(),
          in_transit: Type.Integer(),
          delivered: Type.Integer(),
          cancelled: Type.Integer(),
          failed: Type.Integer(),
          needs_attention: Type.Integer(),
        },
        {description: 'On the first page only. Counts all parcels, whatever the filter.'},
      ),
    ),
  }),
);

export const ParcelListQuerySchema = Type.Object({
  status: Type.Optional(defineEnum([...parcelStatusEnum.enumValues, 'needs_attention'])),
  search: Type.Optional(
    Type.String({maxLength: 200, description: 'A code, part of one, or its URL.'}),
  ),
  cursor: Type.Optional(Cursor),
});

export const NewParcelSchema = defineSchema(
  'NewParcel',
  defineBody({
    id: Uuid,
    description: Type.String({maxLength: 120}),
    photoKeys: Type.Array(Uuid, {minItems: 1, maxItems: 5, uniqueItems: true}),
    buyerPhone: PhoneInput,
    buyerName: Type.Optional(Type.String({maxLength: 40})),
    declaredValueTzs: Type.Integer({minimum: 1, maximum: 50_000_000}),
    destinationCity: CityInput,
    mode: ParcelModeSchema,
    carrierPhone: Type.Optional(PhoneInput),
    carrierName: Type.Optional(Type.String({maxLength: 40})),
    office: Type.Optional(OfficeInput),
    etaDate: Type.Optional(CalendarDate),
  }),
);

export type ParcelSummary = Static<typeof ParcelSummarySchema>;
export type ParcelDetail = Static<typeof ParcelDetailSchema>;
export type ParcelPage = Static<typeof ParcelPageSchema>;
export type ParcelListQuery = Static<typeof ParcelListQuerySchema>;
export type NewParcel = Static<typeof NewParcelSchema>;
