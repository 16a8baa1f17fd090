import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {
  defineBody,
  defineSchema,
  LanguageSchema,
  NoContent,
  Otp,
  PhoneInput,
} from '../../lib/schemas.ts';
import {signAccessToken} from '../../plugins/authentication.ts';
import {deleteSession, rotateSession} from './sessions.ts';
import {sendSignInCode, verifySignInCode} from './signIn.ts';

const Tokens = defineSchema(
  'Tokens',
  Type.Object({
    accessToken: Type.String(),
    refreshToken: Type.String({description: 'Valid until its successor is first used.'}),
  }),
);
const RefreshTokenBody = defineBody({refreshToken: Type.String({maxLength: 100})});

export const authRoutes: RoutePlugin = async (app, dependencies) => {
  const rateLimit = {max: dependencies.config.SIGN_INS_PER_IP_PER_HOUR, timeWindow: '1 hour'};

  function createTokens({sellerId, refreshToken}: {sellerId: string; refreshToken: string}) {
    return {accessToken: signAccessToken(app, sellerId), refreshToken};
  }

  app.post(
    '/auth/code',
    {
      config: {skipSellerAuth: true, rateLimit},
      schema: {
        operationId: 'sendSignInCode',
        body: defineBody({phone: PhoneInput, language: Type.Optional(LanguageSchema)}),
        response: {200: Type.Object({phone: Type.String(), resendInSeconds: Type.Integer()})},
      },
    },
    request => sendSignInCode(dependencies, request.body),
  );

  app.post(
    '/auth/verify',
    {
      config: {skipSellerAuth: true, rateLimit},
      schema: {
        operationId: 'verifySignInCode',
        body: defineBody({phone: PhoneInput, code: Otp}),
        response: {200: Tokens},
      },
    },
    async request => createTokens(await verifySignInCode(dependencies, request.body)),
  );

  app.post(
    '/auth/refresh',
    {
      config: {skipSellerAuth: true},
      schema: {operationId: 'refreshTokens', body: RefreshTokenBody, response: {200: Tokens}},
    },
    async request => createTokens(await rotateSession(dependencies, request.body.refreshToken)),
  );

  app.post(
    '/auth/sign-out',
    {
      config: {skipSellerAuth: true},
      schema: {operationId: 'signOut', body: RefreshTokenBody, response: {204: NoContent}},
    },
    async (request, reply) => {
      await deleteSession(dependencies, request.body.refreshToken);
      return reply.status(204).send(null);
    },
  );
};
