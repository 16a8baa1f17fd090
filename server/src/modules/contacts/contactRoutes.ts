import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {allowNull, defineSchema} from '../../lib/schemas.ts';
import {listRecentContacts} from './contacts.ts';

const Contact = defineSchema(
  'Contact',
  Type.Object({phone: Type.String(), label: allowNull(Type.String())}),
);

export const contactRoutes: RoutePlugin = async (app, {database}) => {
  app.get(
    '/contacts',
    {
      schema: {
        operationId: 'listContacts',
        response: {200: Type.Object({items: Type.Array(Contact)})},
      },
    },
    async request => ({items: await listRecentContacts(database, request.sellerId)}),
  );
};
