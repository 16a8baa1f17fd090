import type {RoutePlugin} from '../../dependencies.ts';
import {getProfile, updateProfile} from './profile.ts';
import {SellerChangesSchema, SellerSchema} from './sellerSchemas.ts';

export const sellerRoutes: RoutePlugin = async (app, dependencies) => {
  app.get('/me', {schema: {operationId: 'getSeller', response: {200: SellerSchema}}}, request =>
    getProfile(dependencies, request.sellerId),
  );

  app.patch(
    '/me',
    {
      schema: {
        operationId: 'updateSeller',
        body: SellerChangesSchema,
        response: {200: SellerSchema},
      },
    },
    async request => {
      await updateProfile(dependencies, request.sellerId, request.body);
      return getProfile(dependencies, request.sellerId);
    },
  );
};
