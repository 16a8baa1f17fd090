import type {PinChallenge} from '../../db/schema/handover.ts';
import type {RoutePlugin} from '../../dependencies.ts';
import {IdParams} from '../../lib/schemas.ts';
import {getSecondsUntil} from '../../lib/time.ts';
import {ParcelDetailSchema} from '../parcels/parcelSchemas.ts';
import {toParcelDetail} from '../parcels/parcelViews.ts';
import {
  getChallengeState,
  getNextSendDelay,
  MAX_ATTEMPT_COUNT,
  MAX_RESEND_COUNT,
} from './challengeRules.ts';
import {confirmPin} from './confirmPin.ts';
import {
  ChallengeSchema,
  ConfirmationSchema,
  PinRequestSchema,
  ResendRequestSchema,
  type ChallengeResponse,
} from './handoverSchemas.ts';
import {resendPin, sendPin} from './sendPin.ts';

function toChallengeResponse(challenge: PinChallenge, now: Date): ChallengeResponse {
  const state = getChallengeState(challenge, now);
  return {
    challengeId: challenge.id,
    purpose: challenge.purpose,
    recipientPhone: challenge.recipientPhone,
    state,
    attemptLimit: MAX_ATTEMPT_COUNT,
    attemptsLeft: MAX_ATTEMPT_COUNT - challenge.attempts,
    resendCount: challenge.resendCount,
    resendsLeft: MAX_RESEND_COUNT - challenge.resendCount,
    expiresInSeconds: state === 'sent' ? getSecondsUntil(challenge.expiresAt, now) : 0,
    nextSendInSeconds: state === 'failed' ? 0 : getNextSendDelay(challenge, now),
  };
}

export const handoverRoutes: RoutePlugin = async (app, dependencies) => {
  const {config, clock} = dependencies;

  app.post(
    '/parcels/:id/pin/send',
    {
      schema: {
        operationId: 'sendPin',
        params: IdParams,
        body: PinRequestSchema,
        response: {200: ChallengeSchema},
      },
    },
    async ({sellerId, params, body}) => {
      const challenge = await sendPin(dependencies, {sellerId, parcelId: params.id}, body);
      return toChallengeResponse(challenge, clock.now());
    },
  );

  app.post(
    '/parcels/:id/pin/resend',
    {
      schema: {
        operationId: 'resendPin',
        params: IdParams,
        body: ResendRequestSchema,
        response: {200: ChallengeSchema},
      },
    },
    async ({sellerId, params, body}) => {
      const challenge = await resendPin(dependencies, {sellerId, parcelId: params.id}, body);
      return toChallengeResponse(challenge, clock.now());
    },
  );

  app.post(
    '/parcels/:id/pin/confirm',
    {
      schema: {
        operationId: 'confirmPin',
        params: IdParams,
        body: ConfirmationSchema,
        response: {200: ParcelDetailSchema},
      },
    },
    async ({sellerId, params, body}) =>
      toParcelDetail(config, await confirmPin(dependencies, {sellerId, parcelId: params.id}, body)),
  );
};
