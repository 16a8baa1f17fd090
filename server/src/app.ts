import {randomUUID} from 'node:crypto';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type {Dependencies} from './dependencies.ts';
import {registerAuthentication} from './plugins/authentication.ts';
import {registerErrorHandler, sendApiError, sendProtocolError} from './plugins/errorHandler.ts';
import {registerHttpPlugins} from './plugins/http.ts';
import {registerOpenApi} from './plugins/openApi.ts';
import {registerValidation} from './plugins/validation.ts';
import {routePlugins} from './routes.ts';
import {sendPublicErrorPage} from './web/public/publicRoutes.tsx';

/** Answers a URL that the router cannot decode, for which no hook or error handler runs. */
function sendRoutingError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (request.headers.accept?.includes('text/html')) sendPublicErrorPage(error, reply);
  else sendApiError(error, request, reply);
}

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const {TRUSTED_PROXIES} = dependencies.config;
  const app = Fastify({
    loggerInstance: dependencies.logger,
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    trustProxy: TRUSTED_PROXIES === 'none' ? false : TRUSTED_PROXIES,
    bodyLimit: 32 * 1024,
    requestTimeout: 120_000,
    // During shutdown, a request on an open connection is served, and the connection then closes.
    return503OnClosing: false,
    frameworkErrors: sendRoutingError,
    clientErrorHandler: sendProtocolError,
  });

  registerValidation(app);
  registerErrorHandler(app);
  await registerHttpPlugins(app);
  await registerAuthentication(app, dependencies);
  await registerOpenApi(app);
  for (const routePlugin of routePlugins) await app.register(routePlugin, dependencies);
  return app;
}
