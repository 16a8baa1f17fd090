import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {getSellerUrl} from '../../lib/publicUrls.ts';
import {IdParams, NoContent} from '../../lib/schemas.ts';
import {findPublicProfile} from '../sellers/publicProfile.ts';
import {authorizeApiKey, createApiKey, listApiKeys, revokeApiKey} from './apiKeys.ts';
import {
  ApiKeyListSchema,
  CreatedApiKeySchema,
  NewApiKeySchema,
  ReputationSchema,
} from './reputationSchemas.ts';

export const reputationRoutes: RoutePlugin = async (app, dependencies) => {
  const {config, database} = dependencies;

  app.get(
    '/api-keys',
    {schema: {operationId: 'listApiKeys', response: {200: ApiKeyListSchema}}},
    ({sellerId}) => listApiKeys(dependencies, sellerId),
  );

  app.post(
    '/api-keys',
    {
      schema: {
        operationId: 'createApiKey',
        body: NewApiKeySchema,
        response: {200: CreatedApiKeySchema},
      },
    },
    ({sellerId, body}) => createApiKey(dependencies, sellerId, body),
  );

  app.delete(
    '/api-keys/:id',
    {schema: {operationId: 'revokeApiKey', params: IdParams, response: {204: NoContent}}},
    async ({sellerId, params}, reply) => {
      await revokeApiKey(database, sellerId, params.id);
      return reply.status(204).send(null);
    },
  );

  app.get(
    '/reputation/:handle',
    {
      config: {skipSellerAuth: true},
      schema: {
        operationId: 'getReputation',
        summary: "A seller's public profile",
        description: 'Requires the API key of a Business plan. A key allows 60 requests a minute.',
        security: [{apiKey: []}],
        params: Type.Object({handle: Type.String()}),
        response: {200: ReputationSchema},
      },
      onRequest: request => authorizeApiKey(dependencies, request.headers.authorization),
    },
    async ({params}) => {
      const profile = await findPublicProfile(dependencies, params.handle);
      if (!profile) throw new ApiError('not_found');
      return {...profile, publicUrl: getSellerUrl(config, profile.handle)};
    },
  );
};
