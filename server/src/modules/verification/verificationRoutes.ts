import type {Verification} from '../../db/schema/verifications.ts';
import type {RoutePlugin} from '../../dependencies.ts';
import {VERIFICATION_IMAGE_RETENTION_DAYS} from './retention.ts';
import {submitVerification} from './submitVerification.ts';
import {findSellerVerification} from './verificationQueries.ts';
import {
  NewVerificationSchema,
  VerificationSchema,
  type VerificationResponse,
} from './verificationSchemas.ts';

function toVerificationResponse(verification: Verification | undefined): VerificationResponse {
  return {
    state: verification?.state ?? 'none',
    reason: verification?.reason ?? null,
    submittedAt: verification?.submittedAt.toISOString() ?? null,
    reviewedAt: verification?.reviewedAt?.toISOString() ?? null,
    imageRetentionDays: VERIFICATION_IMAGE_RETENTION_DAYS,
  };
}

export const verificationRoutes: RoutePlugin = async (app, dependencies) => {
  app.get(
    '/verification',
    {schema: {operationId: 'getVerification', response: {200: VerificationSchema}}},
    async ({sellerId}) =>
      toVerificationResponse(await findSellerVerification(dependencies.database, sellerId)),
  );

  app.post(
    '/verification',
    {
      schema: {
        operationId: 'submitVerification',
        body: NewVerificationSchema,
        response: {200: VerificationSchema},
      },
    },
    async ({sellerId, body}) =>
      toVerificationResponse(await submitVerification(dependencies, sellerId, body)),
  );
};
