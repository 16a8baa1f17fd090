import fastifyMultipart from '@fastify/multipart';
import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {defineEnum, Uuid} from '../../lib/schemas.ts';
import {mediaVariants} from './mediaFiles.ts';
import {readUpload, UploadBody} from './readUpload.ts';
import {createMediaUrls, readSignedMediaFile} from './signedUrls.ts';
import {storePhoto} from './storePhoto.ts';

const MediaUrls = Type.Object({
  url: Type.String(),
  thumbnailUrl: Type.String(),
  expiresInSeconds: Type.Integer(),
});

export const mediaRoutes: RoutePlugin = async (app, dependencies) => {
  await app.register(fastifyMultipart);

  app.post(
    '/media',
    {
      schema: {
        operationId: 'uploadMedia',
        description: 'Repeating an upload with the same `uploadId` and file returns the same key.',
        consumes: ['multipart/form-data'],
        body: UploadBody,
        response: {200: Type.Object({key: Type.String()})},
      },
      // The body is a stream at this stage, so `readUpload` validates it.
      validatorCompiler: () => () => true,
    },
    async request => {
      const upload = await readUpload(request);
      return {key: await storePhoto(dependencies, {...upload, sellerId: request.sellerId})};
    },
  );

  app.get(
    '/media/:key/url',
    {
      schema: {
        operationId: 'getMediaUrl',
        params: Type.Object({key: Uuid}),
        response: {200: MediaUrls},
      },
    },
    ({sellerId, params}) => createMediaUrls(dependencies, sellerId, params.key),
  );

  app.get(
    '/media/:key/files/:variant',
    {
      config: {skipSellerAuth: true},
      schema: {
        params: Type.Object({key: Uuid, variant: defineEnum(mediaVariants)}),
        querystring: Type.Object({
          expires: Type.Integer({default: 0}),
          signature: Type.String({default: ''}),
        }),
      },
    },
    async ({params, query: {expires, signature}}, reply) => {
      const file = await readSignedMediaFile(dependencies, {...params, expires}, signature);
      return reply.type('image/jpeg').send(file);
    },
  );
};
