import type {RoutePlugin} from '../../dependencies.ts';
import {auditRoutes} from './audit/auditRoutes.tsx';
import {disputeRoutes} from './disputes/disputeRoutes.tsx';
import {sendStaffErrorPage} from './errorPage.tsx';
import {parcelRoutes} from './parcels/parcelRoutes.tsx';
import {requireSession} from './signIn/requireSession.ts';
import {signInRoutes} from './signIn/signInRoutes.tsx';
import {registerStaffHttp, staffRouteConfig} from './staffHttp.tsx';
import {verificationRoutes} from './verifications/verificationRoutes.tsx';

/** Every route registered here requires a signed-in reviewer. */
const consoleRoutes: RoutePlugin = async (app, dependencies) => {
  app.addHook('onRequest', requireSession(dependencies, {isCodeConfirmed: true}));
  for (const path of ['/staff', '/staff/']) {
    app.get(path, {config: staffRouteConfig}, (_request, reply) =>
      reply.redirect('/staff/disputes'),
    );
  }
  for (const plugin of [disputeRoutes, verificationRoutes, parcelRoutes, auditRoutes]) {
    await app.register(plugin, dependencies);
  }
};

export const staffRoutes: RoutePlugin = async (app, dependencies) => {
  await registerStaffHttp(app, dependencies.config);
  app.setErrorHandler(sendStaffErrorPage);
  app.decorateRequest('reviewer');
  await app.register(signInRoutes, dependencies);
  await app.register(consoleRoutes, dependencies);
};
