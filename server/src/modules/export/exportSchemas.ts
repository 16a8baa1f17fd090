import {Type, type Static} from 'typebox';
import {conditionEnum, noShowReasonEnum} from '../../db/schema/parcels.ts';
import {
  allowNull,
  CalendarDate,
  Cursor,
  defineEnum,
  defineSchema,
  Instant,
  NullableText,
} from '../../lib/schemas.ts';
import {EventTypeSchema, ParcelModeSchema, ParcelStatusSchema} from '../parcels/parcelSchemas.ts';

/** Registration dates in Dar es Salaam. Both ends are inclusive; an absent end is unbounded. */
export const DateRangeSchema = Type.Object({
  fromDate: Type.Optional(CalendarDate),
  toDate: Type.Optional(CalendarDate),
});

export const ExportQuerySchema = Type.Object({
  ...DateRangeSchema.properties,
  cursor: Type.Optional(Cursor),
});

export const ExportCountSchema = defineSchema(
  'ExportCount',
  Type.Object({rowCount: Type.Integer()}),
);

const ExportRowSchema = defineSchema(
  'ExportRow',
  Type.Object({
    code: Type.String(),
    status: ParcelStatusSchema,
    condition: allowNull(defineEnum(conditionEnum.enumValues)),
    description: Type.String(),
    buyerName: NullableText,
    buyerPhone: Type.String(),
    declaredValueTzs: Type.Integer(),
    destinationCity: Type.String(),
    mode: ParcelModeSchema,
    carrierPhone: NullableText,
    office: NullableText,
    waybillNumber: NullableText,
    etaDate: allowNull(CalendarDate),
    noShowReason: allowNull(defineEnum(noShowReasonEnum.enumValues)),
    damageNote: NullableText,
    changeCount: Type.Integer(),
    publicUrl: Type.String(),
    events: Type.Array(Type.Object({type: EventTypeSchema, at: Instant}), {
      description: 'Oldest first.',
    }),
  }),
);

export const ExportPageSchema = defineSchema(
  'ExportPage',
  Type.Object({
    items: Type.Array(ExportRowSchema, {description: 'In registration order.'}),
    nextCursor: NullableText,
  }),
);

export type DateRange = Static<typeof DateRangeSchema>;
export type ExportQuery = Static<typeof ExportQuerySchema>;
export type ExportPage = Static<typeof ExportPageSchema>;
