import fastifyCompress from '@fastify/compress';
import fastifyRateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';
import {ApiError} from '../errors.ts';

/** Security headers, compression, per-IP limits (opted into by route) and the access log. */
export async function registerHttpPlugins(app: FastifyInstance): Promise<void> {
  // @fastify/helmet would construct this middleware again for each request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // For a page of this size, a gzip stream costs more than the compression itself.
    syncThreshold: 32 * 1024,
    // Half the CPU time of the default level 6, for a page that is 9% larger.
    zlibOptions: {level: 1},
  });
  await app.register(fastifyRateLimit, {
    global: false,
    errorResponseBuilder: (_request, {ttl}) =>
      new ApiError('rate_limited', {retryAfterSeconds: Math.ceil(ttl / 1000)}),
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-request-id', request.id);
    done();
  });

  // A connection whose request ends after close() would otherwise stay open for 72 seconds.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  // Logs the route pattern, because a URL can hold a signature, a parcel code or a phone number.
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}
