import {Type} from 'typebox';
import type {RoutePlugin} from '../../../dependencies.ts';
import {Cursor, Uuid} from '../../../lib/schemas.ts';
import {listAuditEntries} from '../../../modules/staff/auditLog.ts';
import {sendConsolePage} from '../sendConsolePage.tsx';
import {staffRouteConfig as config} from '../staffHttp.tsx';
import {AuditLogPage} from './AuditLogPage.tsx';

const AuditQuery = Type.Object({cursor: Type.Optional(Cursor), parcelId: Type.Optional(Uuid)});

export const auditRoutes: RoutePlugin = async (app, dependencies) => {
  app.get('/staff/audit', {config, schema: {querystring: AuditQuery}}, async ({query}, reply) => {
    const page = await listAuditEntries(dependencies.database, query);
    return sendConsolePage(dependencies, reply, {
      section: 'audit',
      title: 'Audit log',
      content: <AuditLogPage page={page} cursor={query.cursor} parcelId={query.parcelId} />,
    });
  });
};
