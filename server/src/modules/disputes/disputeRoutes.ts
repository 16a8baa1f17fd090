import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {defineBody, IdParams} from '../../lib/schemas.ts';
import {ParcelDetailSchema} from '../parcels/parcelSchemas.ts';
import {toParcelDetail} from '../parcels/parcelViews.ts';
import {MAX_DISPUTE_NOTE_LENGTH} from './disputeNote.ts';
import {openSellerDispute} from './openDispute.ts';

export const disputeRoutes: RoutePlugin = async (app, dependencies) => {
  app.post(
    '/parcels/:id/disputes',
    {
      schema: {
        operationId: 'openDispute',
        params: IdParams,
        body: defineBody({reason: Type.String({maxLength: MAX_DISPUTE_NOTE_LENGTH})}),
        response: {200: ParcelDetailSchema},
      },
    },
    async ({sellerId, params, body}) =>
      toParcelDetail(
        dependencies.config,
        await openSellerDispute(dependencies, {sellerId, parcelId: params.id}, body.reason),
      ),
  );
};
