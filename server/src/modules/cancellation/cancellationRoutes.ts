import type {RoutePlugin} from '../../dependencies.ts';
import {IdParams} from '../../lib/schemas.ts';
import {ParcelDetailSchema} from '../parcels/parcelSchemas.ts';
import {toParcelDetail} from '../parcels/parcelViews.ts';
import {requestCancellation} from './requestCancellation.ts';

export const cancellationRoutes: RoutePlugin = async (app, dependencies) => {
  app.post(
    '/parcels/:id/cancel-request',
    {
      schema: {
        operationId: 'requestCancellation',
        params: IdParams,
        response: {200: ParcelDetailSchema},
      },
    },
    async ({sellerId, params}) =>
      toParcelDetail(
        dependencies.config,
        await requestCancellation(dependencies, {sellerId, parcelId: params.id}),
      ),
  );
};
