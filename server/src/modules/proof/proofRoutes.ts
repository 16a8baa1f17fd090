import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {languages} from '../../lib/language.ts';
import {defineEnum, IdParams} from '../../lib/schemas.ts';
import {createParcelReader} from '../parcels/parcelReader.ts';
import {renderProof} from './pdf/renderProof.ts';
import {loadProof} from './proof.ts';

const PROOFS_PER_SELLER_PER_MINUTE = 30;

const PdfResponse = {
  description: 'An A4 document.',
  content: {'application/pdf': {schema: Type.Unsafe<Buffer>({type: 'string', format: 'binary'})}},
};

export const proofRoutes: RoutePlugin = async (app, dependencies) => {
  const {getParcel} = createParcelReader(dependencies);

  app.get(
    '/parcels/:id/proof',
    {
      config: {
        rateLimit: {
          max: PROOFS_PER_SELLER_PER_MINUTE,
          timeWindow: '1 minute',
          keyGenerator: request => request.sellerId,
        },
      },
      schema: {
        operationId: 'getProof',
        params: IdParams,
        querystring: Type.Object({lang: Type.Optional(defineEnum(languages))}),
        response: {200: PdfResponse},
      },
    },
    async ({sellerId, params, query}, reply) => {
      const state = await getParcel({sellerId, parcelId: params.id});
      const pdf = await renderProof(await loadProof(dependencies, state, query.lang ?? 'en'));
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="Kabidhi-${state.parcel.code}.pdf"`)
        .send(pdf);
    },
  );
};
