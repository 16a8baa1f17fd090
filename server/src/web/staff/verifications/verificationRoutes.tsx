import type {FastifyReply} from 'fastify';
import {Type} from 'typebox';
import type {RoutePlugin} from '../../../dependencies.ts';
import {ApiError} from '../../../errors.ts';
import {IdParams} from '../../../lib/schemas.ts';
import {runAudited} from '../../../modules/staff/auditLog.ts';
import {readQueuePage} from '../../../modules/staff/paging.ts';
import {
  approveVerification,
  readIdNumber,
  rejectVerification,
} from '../../../modules/verification/reviewVerification.ts';
import {
  findVerification,
  listPendingVerifications,
} from '../../../modules/verification/verificationQueries.ts';
import {redirectWithNotice, sendConsolePage} from '../sendConsolePage.tsx';
import {staffRouteConfig as config} from '../staffHttp.tsx';
import {FormText, QueueQuery} from '../staffSchemas.ts';
import {describeFormError} from '../staffTexts.ts';
import {VerificationPage, type RejectionForm} from './VerificationPage.tsx';
import {VerificationQueuePage} from './VerificationQueuePage.tsx';

const QUEUE_PATH = '/staff/verifications';

export const verificationRoutes: RoutePlugin = async (app, dependencies) => {
  const {database, clock} = dependencies;

  /** After its review, no reviewer can open a verification again. */
  async function getPendingVerification(id: string) {
    const row = await findVerification(database, id);
    if (!row) throw new ApiError('not_found');
    if (row.verification.state !== 'pending') throw new ApiError('action_not_available');
    return row;
  }

  async function sendVerificationPage(reply: FastifyReply, id: string, form: RejectionForm = {}) {
    const row = await getPendingVerification(id);
    const idNumber = await runAudited(
      dependencies,
      {reviewerId: reply.request.reviewer.id, action: 'id_number_viewed', sellerId: row.seller.id},
      transaction => readIdNumber(transaction, dependencies, id),
    );
    return sendConsolePage(dependencies, reply, {
      section: 'verifications',
      title: 'Review verification',
      content: <VerificationPage {...row} idNumber={idNumber} form={form} />,
    });
  }

  app.get(QUEUE_PATH, {config, schema: {querystring: QueueQuery}}, async ({query}, reply) => {
    const page = await readQueuePage(query.page, range =>
      listPendingVerifications(database, range),
    );
    return sendConsolePage(dependencies, reply, {
      section: 'verifications',
      title: 'Verifications',
      content: <VerificationQueuePage {...page} now={clock.now()} />,
    });
  });

  app.get(`${QUEUE_PATH}/:id`, {config, schema: {params: IdParams}}, ({params}, reply) =>
    sendVerificationPage(reply, params.id),
  );

  app.post(
    `${QUEUE_PATH}/:id/approve`,
    {config, schema: {params: IdParams}},
    async ({params, reviewer}, reply) => {
      const {seller} = await getPendingVerification(params.id);
      await runAudited(
        dependencies,
        {reviewerId: reviewer.id, action: 'verification_approved', sellerId: seller.id},
        transaction => approveVerification(transaction, dependencies, params.id),
      );
      return redirectWithNotice(reply, QUEUE_PATH, 'approved');
    },
  );

  app.post(
    `${QUEUE_PATH}/:id/reject`,
    {config, schema: {params: IdParams, body: Type.Object({reason: FormText})}},
    async ({params, body: {reason}, reviewer}, reply) => {
      const {seller} = await getPendingVerification(params.id);
      try {
        await runAudited(
          dependencies,
          {reviewerId: reviewer.id, action: 'verification_rejected', sellerId: seller.id},
          transaction => rejectVerification(transaction, dependencies, params.id, reason),
        );
      } catch (error) {
        const {statusCode, message} = describeFormError(error);
        return sendVerificationPage(reply.status(statusCode), params.id, {reason, error: message});
      }
      return redirectWithNotice(reply, QUEUE_PATH, 'rejected');
    },
  );
};
