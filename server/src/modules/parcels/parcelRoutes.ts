import type {RoutePlugin} from '../../dependencies.ts';
import {IdParams} from '../../lib/schemas.ts';
import {createParcelReader} from './parcelReader.ts';
import {
  NewParcelSchema,
  ParcelDetailSchema,
  ParcelListQuerySchema,
  ParcelPageSchema,
} from './parcelSchemas.ts';
import {toParcelDetail} from './parcelViews.ts';
import {registerParcel} from './registerParcel.ts';

export const parcelRoutes: RoutePlugin = async (app, dependencies) => {
  const {config} = dependencies;
  const {listParcels, getParcel} = createParcelReader(dependencies);

  app.post(
    '/parcels',
    {
      schema: {
        operationId: 'registerParcel',
        body: NewParcelSchema,
        response: {200: ParcelDetailSchema},
      },
    },
    async ({sellerId, body}) =>
      toParcelDetail(config, await registerParcel(dependencies, sellerId, body)),
  );

  app.get(
    '/parcels',
    {
      schema: {
        operationId: 'listParcels',
        querystring: ParcelListQuerySchema,
        response: {200: ParcelPageSchema},
      },
    },
    ({sellerId, query}) => listParcels(sellerId, query),
  );

  app.get(
    '/parcels/:id',
    {schema: {operationId: 'getParcel', params: IdParams, response: {200: ParcelDetailSchema}}},
    async ({sellerId, params}) =>
      toParcelDetail(config, await getParcel({sellerId, parcelId: params.id})),
  );
};
