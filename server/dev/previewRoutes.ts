import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {ApiError} from '../src/errors.ts';
import {defineEnum} from '../src/lib/schemas.ts';
import {sendPublicErrorPage} from '../src/web/public/publicRoutes.tsx';
import {PRODUCT_PICTURE_NAMES, renderProductPicture} from './productPictures.ts';

const config = {skipSellerAuth: true};

/** For screenshots: drawn pictures, and the error pages whose real causes would break the server. */
export const previewRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/dev/pictures/:name',
    {config, schema: {params: Type.Object({name: defineEnum(PRODUCT_PICTURE_NAMES)})}},
    async ({params}, reply) =>
      reply.type('image/jpeg').send(await renderProductPicture(params.name)),
  );

  app.get(
    '/dev/error-pages/:code',
    {config, schema: {params: Type.Object({code: defineEnum(['rate_limited', 'internal_error'])})}},
    ({params}, reply) =>
      sendPublicErrorPage(new ApiError(params.code, {retryAfterSeconds: 1500}), reply),
  );
};
