import {Type, type Static} from 'typebox';
import {
  allowNull,
  CalendarDate,
  defineBody,
  defineSchema,
  Instant,
  Uuid,
} from '../../lib/schemas.ts';

const ApiKeySchema = defineSchema(
  'ApiKey',
  Type.Object({
    id: Type.String(),
    name: Type.String(),
    secretSuffix: Type.String({description: 'The last 4 characters of the secret.'}),
    createdAt: Instant,
    lastUsedAt: allowNull(Instant),
  }),
);

export const ApiKeyListSchema = defineSchema(
  'ApiKeyList',
  Type.Object({
    items: Type.Array(ApiKeySchema),
    isEnabled: Type.Boolean({description: 'False without an active Business plan.'}),
    keyLimit: Type.Integer(),
    requestsPerMinute: Type.Integer(),
    endpointUrl: Type.String({description: "The URL of the seller's own reputation."}),
  }),
);

export const NewApiKeySchema = defineSchema(
  'NewApiKey',
  defineBody({id: Uuid, name: Type.String({maxLength: 40})}),
);

export const CreatedApiKeySchema = defineSchema(
  'CreatedApiKey',
  Type.Object({
    id: Type.String(),
    name: Type.String(),
    secret: Type.String({description: 'Returned only here; the server stores a hash.'}),
  }),
);

export const ReputationSchema = defineSchema(
  'Reputation',
  Type.Object({
    handle: Type.String({description: 'The current handle, also when a former one was requested.'}),
    city: Type.String(),
    trusted: Type.Boolean({description: 'At least 20 deliveries, at most 10% of them damaged.'}),
    verified: Type.Boolean({description: "A reviewer approved the seller's identity."}),
    confirmedDeliveries: Type.Integer({description: "Parcels confirmed by the buyer's PIN."}),
    distinctBuyers: Type.Integer({description: 'Buyer phone numbers among those deliveries.'}),
    memberSince: CalendarDate,
    publicUrl: Type.String(),
  }),
);

export type ApiKeyList = Static<typeof ApiKeyListSchema>;
export type NewApiKey = Static<typeof NewApiKeySchema>;
export type CreatedApiKey = Static<typeof CreatedApiKeySchema>;
