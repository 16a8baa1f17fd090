import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {defineSchema} from '../../lib/schemas.ts';
import {cities} from './cities.ts';

const City = defineSchema(
  'City',
  Type.Object({
    prefix: Type.String(),
    name: Type.String(),
    region: Type.String(),
    aliases: Type.Array(Type.String()),
  }),
);

export const cityRoutes: RoutePlugin = async app => {
  app.get(
    '/cities',
    {schema: {operationId: 'listCities', response: {200: Type.Object({items: Type.Array(City)})}}},
    async () => ({items: cities}),
  );
};
