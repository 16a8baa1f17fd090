import {Type, type Static} from 'typebox';
import {notificationKindEnum} from '../../db/schema/messages.ts';
import {allowNull, CalendarDate, defineEnum, defineSchema, Instant} from '../../lib/schemas.ts';
import {
  DisputeOutcomeSchema,
  DisputePartySchema,
  PinPurposeSchema,
} from '../parcels/parcelSchemas.ts';
import {PlanSchema} from '../sellers/sellerSchemas.ts';

export const NotificationId = Type.Integer({minimum: 0, maximum: Number.MAX_SAFE_INTEGER});

const InboxItemSchema = defineSchema(
  'InboxItem',
  Type.Object({
    id: Type.Integer(),
    kind: defineSchema('NotificationKind', defineEnum(notificationKindEnum.enumValues)),
    data: Type.Partial(
      Type.Object({
        parcelCode: Type.String(),
        purpose: PinPurposeSchema,
        plan: PlanSchema,
        remainingCount: Type.Integer(),
        date: CalendarDate,
        openedBy: DisputePartySchema,
        outcome: DisputeOutcomeSchema,
      }),
    ),
    targetParcelId: allowNull(Type.String()),
    read: Type.Boolean(),
    createdAt: Instant,
  }),
);

export const InboxPageSchema = defineSchema(
  'InboxPage',
  Type.Object({
    items: Type.Array(InboxItemSchema, {description: 'Newest first.'}),
    nextCursor: allowNull(Type.String()),
    unreadCount: Type.Integer(),
  }),
);

export const InboxUpdatesSchema = defineSchema(
  'InboxUpdates',
  Type.Object({
    items: Type.Array(InboxItemSchema, {description: 'Up to 20 after afterId, newest first.'}),
    latestId: Type.Integer({description: 'The afterId of the next request.'}),
    unreadCount: Type.Integer(),
  }),
);

export const UnreadCountSchema = defineSchema(
  'UnreadCount',
  Type.Object({unreadCount: Type.Integer()}),
);

export type InboxItem = Static<typeof InboxItemSchema>;
export type InboxPage = Static<typeof InboxPageSchema>;
export type InboxUpdates = Static<typeof InboxUpdatesSchema>;
