import type {RoutePlugin} from '../../dependencies.ts';
import {toPayment} from './paymentQueries.ts';
import {getPlanOverview} from './planOverview.ts';
import {PaymentRequestSchema, PaymentSchema, PlanOverviewSchema} from './planSchemas.ts';
import {pollLatestPayment} from './reconcilePayments.ts';
import {startPayment} from './startPayment.ts';

export const planRoutes: RoutePlugin = async (app, dependencies) => {
  const {clock} = dependencies;

  app.get(
    '/plans',
    {schema: {operationId: 'getPlanOverview', response: {200: PlanOverviewSchema}}},
    ({sellerId}) => getPlanOverview(dependencies, sellerId),
  );

  app.post(
    '/plans/pay',
    {
      schema: {
        operationId: 'startPayment',
        body: PaymentRequestSchema,
        response: {200: PaymentSchema},
      },
    },
    async ({sellerId, body}) =>
      toPayment(await startPayment(dependencies, sellerId, body), clock.now()),
  );

  app.get(
    '/plans/status',
    {schema: {operationId: 'getLatestPayment', response: {200: PaymentSchema}}},
    async ({sellerId}) => toPayment(await pollLatestPayment(dependencies, sellerId), clock.now()),
  );
};
