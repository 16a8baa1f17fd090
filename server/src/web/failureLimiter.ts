import type {FastifyInstance, FastifyRequest} from 'fastify';
import {ApiError} from '../errors.ts';

/**
 * Counts only the failures of each IP address. At the limit every request is refused, because an
 * answer to the successful ones would still tell a right guess from a wrong one.
 */
export function createFailureLimiter(app: FastifyInstance, maxFailuresPerHour: number) {
  const checkLimit = app.createRateLimit({max: maxFailuresPerHour, timeWindow: '1 hour'});
  return {
    async assertBelowLimit(request: FastifyRequest): Promise<void> {
      const limit = await checkLimit(request, {increment: false});
      if (!limit.isAllowed && limit.isExceeded) {
        throw new ApiError('rate_limited', {retryAfterSeconds: limit.ttlInSeconds});
      }
    },
    recordFailure: (request: FastifyRequest) => checkLimit(request),
  };
}
