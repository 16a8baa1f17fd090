import {Ajv} from 'ajv';
import ajvFormats from 'ajv-formats';
import type {FastifyInstance} from 'fastify';
import {namedSchemas} from '../lib/schemas.ts';

function createAjv(coerceTypes: boolean): Ajv {
  const ajv = new Ajv({coerceTypes, useDefaults: true, schemas: namedSchemas});
  ajvFormats.default(ajv);
  return ajv;
}

/** Coerces only URL and header values: in a body, coercion would turn null into "" and true into 1. */
export function registerValidation(app: FastifyInstance): void {
  const bodyAjv = createAjv(false);
  const urlAjv = createAjv(true);
  namedSchemas.forEach(schema => app.addSchema(schema));
  app.setValidatorCompiler(({schema, httpPart}) =>
    (httpPart === 'body' ? bodyAjv : urlAjv).compile(schema),
  );
}
