import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';
import {pino, type DestinationStream} from 'pino';

/** Omits query parameters and PostgreSQL's message and detail, which can quote row values. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {query: error.query, ...serializeError(error.cause)};
  }
  if (error instanceof pg.DatabaseError) {
    return {type: 'DatabaseError', code: error.code, constraint: error.constraint};
  }
  if (error instanceof Error) {
    return {type: error.name, message: error.message, stack: error.stack};
  }
  return {type: typeof error};
}

export function createLogger(level: string, destination?: DestinationStream) {
  return pino({level, serializers: {err: serializeError}}, destination);
}
