import fastifySwagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {Type} from 'typebox';
import {errorDefinitions} from '../errors.ts';
import {defineEnum, defineSchema} from '../lib/schemas.ts';

export const ErrorCodeSchema = defineSchema('ErrorCode', defineEnum(Object.keys(errorDefinitions)));

const ApiErrorSchema = defineSchema(
  'ApiError',
  Type.Object({
    code: ErrorCodeSchema,
    message: Type.String({description: 'For developers. Clients translate `code`.'}),
    field: Type.Optional(Type.String({description: 'The request property at fault.'})),
    maxLength: Type.Optional(Type.Integer()),
    attemptsLeft: Type.Optional(Type.Integer()),
    retryAfterSeconds: Type.Optional(Type.Integer()),
    missingKeys: Type.Optional(Type.Array(Type.String())),
  }),
);

/** Documents every route that has an `operationId`, with the shared error response. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.0.3',
      info: {title: 'Kabidhi API', version: '1.0.0'},
      components: {
        securitySchemes: {
          sellerToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
          apiKey: {type: 'http', scheme: 'bearer', description: 'A reputation API key.'},
        },
      },
    },
    refResolver: {buildLocalReference: schema => String(schema.$id)},
    transform: ({url, schema}) => ({
      url,
      schema: schema?.operationId
        ? {...schema, response: {...Object(schema.response), default: ApiErrorSchema}}
        : {hide: true},
    }),
  });
}
