import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {defineBody, LanguageSchema, NoContent, Otp} from '../../lib/schemas.ts';
import {deleteAccount, sendDeletionCode} from './deleteAccount.ts';

export const accountDeletionRoutes: RoutePlugin = async (app, dependencies) => {
  app.post(
    '/me/deletion-code',
    {
      schema: {
        operationId: 'sendDeletionCode',
        body: defineBody({language: Type.Optional(LanguageSchema)}),
        response: {200: Type.Object({resendInSeconds: Type.Integer()})},
      },
    },
    ({sellerId, body}) => sendDeletionCode(dependencies, sellerId, body.language ?? 'sw'),
  );

  app.delete(
    '/me',
    {
      schema: {
        operationId: 'deleteAccount',
        description: 'Requires the code that POST /me/deletion-code sends.',
        body: defineBody({code: Otp}),
        response: {204: NoContent},
      },
    },
    async ({sellerId, body}, reply) => {
      await deleteAccount(dependencies, sellerId, body.code);
      return reply.status(204).send(null);
    },
  );
};
