import {createHmac} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {Type} from 'typebox';
import {subscriptions} from '../../db/schema/plans.ts';
import type {Dependencies, RoutePlugin} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {NoContent} from '../../lib/schemas.ts';
import {isSameSecret} from '../../lib/secrets.ts';
import {reconcilePayment} from './reconcilePayments.ts';

const CallbackBody = Type.Object({reference: Type.String({pattern: '^[A-Za-z0-9]{1,40}$'})});

/** A callback only triggers the authoritative status query, so a replay changes nothing. */
async function handlePaymentCallback(dependencies: Dependencies, reference: string) {
  const [payment] = await dependencies.database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.reference, reference));
  if (!payment) throw new ApiError('not_found');
  if (payment.state === 'paid') return;
  if (!(await reconcilePayment(dependencies, payment))) throw new ApiError('service_unavailable');
}

export const paymentWebhookRoutes: RoutePlugin = async (app, dependencies) => {
  const signedRequests = new WeakSet<object>();
  const parseJson = app.getDefaultJsonParser('error', 'error');

  // The signature covers the body as it was sent, which only the parser sees.
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => {
      const signature = String(request.headers['x-signature']).toLowerCase();
      const expectedSignature = createHmac('sha256', dependencies.config.PAYMENT_WEBHOOK_SECRET)
        .update(body)
        .digest('hex');
      if (isSameSecret(signature, expectedSignature)) signedRequests.add(request);
      parseJson(request, body, done);
    },
  );

  app.post(
    '/webhooks/payments',
    {
      config: {skipSellerAuth: true},
      schema: {
        operationId: 'receivePaymentCallback',
        description:
          'Requires the X-Signature header: the HMAC-SHA256 of the body, in hexadecimal.',
        body: CallbackBody,
        response: {204: NoContent},
      },
      async preValidation(request) {
        if (!signedRequests.has(request)) throw new ApiError('unauthorized');
      },
    },
    async ({body}, reply) => {
      await handlePaymentCallback(dependencies, body.reference);
      return reply.status(204).send(null);
    },
  );
};
