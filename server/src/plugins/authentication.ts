import fastifyJwt from '@fastify/jwt';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Dependencies} from '../dependencies.ts';
import {ApiError} from '../errors.ts';
import {getSeller} from '../modules/sellers/sellerQueries.ts';

declare module 'fastify' {
  interface FastifyRequest {
    sellerId: string;
  }
  interface FastifyContextConfig {
    /** Exempts a route from seller authentication: it is open, or checks other credentials. */
    skipSellerAuth?: boolean;
  }
}

/** Requires a seller's access token on every route that does not set `skipSellerAuth`. */
export async function registerAuthentication(
  app: FastifyInstance,
  {config, database}: Dependencies,
) {
  await app.register(fastifyJwt, {
    secret: config.JWT_SECRET,
    sign: {algorithm: 'HS256', expiresIn: '15m'},
    verify: {algorithms: ['HS256'], cache: true},
  });
  app.decorateRequest('sellerId', '');

  function readSellerId(authorization = ''): string {
    try {
      return app.jwt.verify<{sub: string}>(authorization.replace(/^Bearer /i, '')).sub;
    } catch {
      throw new ApiError('unauthorized');
    }
  }

  async function authenticateSeller(request: FastifyRequest) {
    request.sellerId = readSellerId(request.headers.authorization);
    // A token outlives account deletion by up to 15 minutes and must not write in that time.
    if (request.method !== 'GET') await getSeller(database, request.sellerId);
  }

  app.addHook('onRoute', route => {
    if (route.config?.skipSellerAuth) return;
    route.onRequest = [authenticateSeller, ...[route.onRequest ?? []].flat()];
    route.schema = {...route.schema, security: [{sellerToken: []}]};
  });
}

export function signAccessToken(app: FastifyInstance, sellerId: string): string {
  return app.jwt.sign({sub: sellerId});
}
