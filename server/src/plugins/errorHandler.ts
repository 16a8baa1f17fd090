import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import type {
  ConnectionError,
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import {isDatabaseUnavailable} from '../db/availability.ts';
import {ApiError, type ErrorCode} from '../errors.ts';

function convertValidationError({keyword, instancePath, params}: FastifySchemaValidationError) {
  const property = params.missingProperty ?? params.additionalProperty;
  const field = typeof property === 'string' ? property : instancePath.split('/')[1];
  return keyword === 'maxLength'
    ? new ApiError('text_too_long', {field, maxLength: Number(params.limit)})
    : new ApiError('validation_failed', {field});
}

export function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError('service_unavailable');
  const validationError = error.validation?.[0];
  if (validationError) return convertValidationError(validationError);
  if (error.statusCode === 413) return new ApiError('payload_too_large');
  if (error.statusCode && error.statusCode < 500) return new ApiError('validation_failed');
  return new ApiError('internal_error');
}

export function sendApiError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const {statusCode, code, message, details} = convertToApiError(error);
  if (statusCode >= 500) request.log.error({err: error}, 'Request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(statusCode).send({code, message, ...details});
}

const protocolErrors: Record<string, [statusCode: number, code: ErrorCode]> = {
  HPE_HEADER_OVERFLOW: [431, 'payload_too_large'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'service_unavailable'],
};

/** Answers a request that is not valid HTTP, for which no request or reply object exists. */
export function sendProtocolError(error: ConnectionError, socket: Socket): void {
  const [statusCode, code] = protocolErrors[error.code] ?? [400, 'validation_failed'];
  const body = JSON.stringify({code, message: `The HTTP request failed with ${error.code}.`});
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    'connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler(sendApiError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
}
