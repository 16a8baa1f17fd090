import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {Cursor, defineBody} from '../../lib/schemas.ts';
import {countUnread, listNotifications, listUpdates, markAllRead, markRead} from './inbox.ts';
import {
  InboxPageSchema,
  InboxUpdatesSchema,
  NotificationId,
  UnreadCountSchema,
} from './inboxSchemas.ts';

export const inboxRoutes: RoutePlugin = async (app, {database}) => {
  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: Type.Object({cursor: Type.Optional(Cursor)}),
        response: {200: InboxPageSchema},
      },
    },
    ({sellerId, query}) => listNotifications(database, sellerId, query.cursor),
  );

  app.get(
    '/notifications/updates',
    {
      schema: {
        operationId: 'listNotificationUpdates',
        querystring: Type.Object({afterId: Type.Optional(NotificationId)}),
        response: {200: InboxUpdatesSchema},
      },
    },
    ({sellerId, query}) => listUpdates(database, sellerId, query.afterId),
  );

  app.post(
    '/notifications/:id/read',
    {
      schema: {
        operationId: 'markNotificationRead',
        params: Type.Object({id: NotificationId}),
        response: {200: UnreadCountSchema},
      },
    },
    async ({sellerId, params}) => {
      await markRead(database, sellerId, params.id);
      return {unreadCount: await countUnread(database, sellerId)};
    },
  );

  app.post(
    '/notifications/read-all',
    {
      schema: {
        operationId: 'markAllNotificationsRead',
        body: defineBody({throughId: NotificationId}),
        response: {200: UnreadCountSchema},
      },
    },
    async ({sellerId, body}) => {
      await markAllRead(database, sellerId, body.throughId);
      return {unreadCount: await countUnread(database, sellerId)};
    },
  );
};
