import {randomUUID} from 'node:crypto';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
import type {Dependencies} from './dependencies.ts';
import {registerAuthentication} from './plugins/authentication.ts';
import {registerErrorHandler} from './plugins/errorHandler.ts';
import {registerHttpPlugins} from './plugins/http.ts';
import {registerOpenApi} from './plugins/openApi.ts';
import {registerValidation} from './plugins/validation.ts';
import {routePlugins} from './routes.ts';

export async function buildApp(dependencies: Dependencies): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: dependencies.logger,
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    trustProxy: dependencies.config.TRUSTED_PROXIES || false,
    bodyLimit: 32 * 1024,
    requestTimeout: 120_000,
  });

  registerValidation(app);
  registerErrorHandler(app);
  await registerHttpPlugins(app);
  await registerAuthentication(app, dependencies);
  await registerOpenApi(app);
  for (const routePlugin of routePlugins) await app.register(routePlugin, dependencies);
  return app;
}
