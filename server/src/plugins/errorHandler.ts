import type {FastifyError, FastifyInstance, FastifySchemaValidationError} from 'fastify';
import {ApiError} from '../errors.ts';

function convertValidationError({keyword, instancePath, params}: FastifySchemaValidationError) {
  const property = params.missingProperty ?? params.additionalProperty;
  const field = typeof property === 'string' ? property : instancePath.split('/')[1];
  return keyword === 'maxLength'
    ? new ApiError('text_too_long', {field, maxLength: Number(params.limit)})
    : new ApiError('validation_failed', {field});
}

export function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const validationError = error.validation?.[0];
  if (validationError) return convertValidationError(validationError);
  if (error.statusCode === 413) return new ApiError('payload_too_large');
  if (error.statusCode && error.statusCode < 500) return new ApiError('validation_failed');
  return new ApiError('internal_error');
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const {statusCode, code, message, details} = convertToApiError(error);
    if (statusCode >= 500) request.log.error({err: error}, 'Request failed');
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    return reply.status(statusCode).send({code, message, ...details});
  });
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
}
