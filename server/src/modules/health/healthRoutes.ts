import {checkConnection} from '../../db/client.ts';
import type {RoutePlugin} from '../../dependencies.ts';

export const healthRoutes: RoutePlugin = async (app, {database}) => {
  app.get('/health', {config: {skipSellerAuth: true}, logLevel: 'warn'}, async () => {
    await checkConnection(database);
    return {status: 'ok'};
  });
};
