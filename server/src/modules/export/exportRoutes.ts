import type {RoutePlugin} from '../../dependencies.ts';
import {countExportRows, getExportPage} from './exportParcels.ts';
import {
  DateRangeSchema,
  ExportCountSchema,
  ExportPageSchema,
  ExportQuerySchema,
} from './exportSchemas.ts';

export const exportRoutes: RoutePlugin = async (app, dependencies) => {
  app.get(
    '/export',
    {
      // On a phone's connection, the size of a page matters more than the time to compress it.
      compress: {zlibOptions: {level: 6}},
      schema: {
        operationId: 'getExportPage',
        querystring: ExportQuerySchema,
        response: {200: ExportPageSchema},
      },
    },
    ({sellerId, query}) => getExportPage(dependencies, sellerId, query),
  );

  app.get(
    '/export/count',
    {
      schema: {
        operationId: 'countExportRows',
        querystring: DateRangeSchema,
        response: {200: ExportCountSchema},
      },
    },
    async ({sellerId, query}) => ({rowCount: await countExportRows(dependencies, sellerId, query)}),
  );
};
