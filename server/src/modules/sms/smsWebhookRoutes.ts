import fastifyFormbody from '@fastify/formbody';
import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {isSameSecret} from '../../lib/secrets.ts';
import {receiveSms} from './receiveSms.ts';

const StringOrInteger = Type.Union([Type.String({minLength: 1}), Type.Integer()]);

/** Allows unknown properties, because gateways add their own. */
const InboundSmsBody = Type.Object({
  id: StringOrInteger,
  from: StringOrInteger,
  text: Type.String(),
});

export const smsWebhookRoutes: RoutePlugin = async (app, dependencies) => {
  await app.register(fastifyFormbody);

  app.post(
    '/webhooks/sms',
    {
      config: {skipSellerAuth: true},
      schema: {
        operationId: 'receiveSms',
        description: 'Requires SMS_WEBHOOK_SECRET in the X-Webhook-Secret header or in `secret`.',
        querystring: Type.Object({secret: Type.Optional(Type.String())}),
        body: InboundSmsBody,
        response: {200: Type.Object({received: Type.Boolean()})},
      },
      async onRequest({headers, query}) {
        const secret = String(headers['x-webhook-secret'] ?? query.secret ?? '');
        if (!isSameSecret(secret, dependencies.config.SMS_WEBHOOK_SECRET)) {
          throw new ApiError('unauthorized');
        }
      },
    },
    async ({body: {id, from, text}}) => {
      await receiveSms(dependencies, {id: String(id), from: String(from), text});
      return {received: true};
    },
  );
};
