import {Type} from 'typebox';
import type {RoutePlugin} from '../../../dependencies.ts';
import {ApiError} from '../../../errors.ts';
import {Cursor, defineEnum, Uuid} from '../../../lib/schemas.ts';
import {mediaVariants} from '../../../modules/media/mediaFiles.ts';
import {getParcelEvidence, readPrivateImage} from '../../../modules/staff/parcelEvidence.ts';
import {searchParcels} from '../../../modules/staff/searchParcels.ts';
import {sendConsolePage} from '../sendConsolePage.tsx';
import {staffRouteConfig as config} from '../staffHttp.tsx';
import {FormText, ParcelCode} from '../staffSchemas.ts';
import {PhotoPage} from './PhotoPage.tsx';
import {SearchPage} from './SearchPage.tsx';
import {sendParcelPage} from './sendParcelPage.tsx';

const SearchQuery = Type.Object({search: FormText, cursor: Type.Optional(Cursor)});

export const parcelRoutes: RoutePlugin = async (app, dependencies) => {
  app.get(
    '/staff/parcels',
    {config, schema: {querystring: SearchQuery}},
    async ({query}, reply) => {
      const search = query.search.trim();
      const results = search ? await searchParcels(dependencies, search, query.cursor) : null;
      return sendConsolePage(dependencies, reply, {
        section: 'parcels',
        title: 'Parcels',
        content: <SearchPage search={search} cursor={query.cursor} results={results} />,
      });
    },
  );

  app.get(
    '/staff/parcels/:code',
    {config, schema: {params: Type.Object({code: ParcelCode})}},
    ({params}, reply) => sendParcelPage(dependencies, reply, params.code),
  );

  app.get(
    '/staff/parcels/:code/photos/:key',
    {config, schema: {params: Type.Object({code: ParcelCode, key: Uuid})}},
    async ({params}, reply) => {
      const evidence = await getParcelEvidence(dependencies.database, params.code);
      const photo = evidence.photos.find(({key}) => key === params.key);
      if (!photo) throw new ApiError('not_found');
      return sendConsolePage(dependencies, reply, {
        section: evidence.openDispute ? 'disputes' : 'parcels',
        title: `Photo of ${params.code}`,
        content: <PhotoPage evidence={evidence} photo={photo} />,
      });
    },
  );

  app.get(
    '/staff/images/:key/:variant',
    {config, schema: {params: Type.Object({key: Uuid, variant: defineEnum(mediaVariants)})}},
    async ({params, reviewer}, reply) => {
      const file = await readPrivateImage(dependencies, {...params, reviewerId: reviewer.id});
      return reply.type('image/jpeg').send(file);
    },
  );
};
