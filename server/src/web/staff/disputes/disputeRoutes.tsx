import {eq} from 'drizzle-orm';
import {Type} from 'typebox';
import {disputes} from '../../../db/schema/disputes.ts';
import {disputeOutcomeEnum, parcels} from '../../../db/schema/parcels.ts';
import type {RoutePlugin} from '../../../dependencies.ts';
import {ApiError} from '../../../errors.ts';
import {defineEnum, IdParams, Uuid} from '../../../lib/schemas.ts';
import {closeDispute} from '../../../modules/disputes/closeDispute.ts';
import {listOpenDisputes} from '../../../modules/disputes/disputeQueries.ts';
import {releasePhoto, withdrawPhoto} from '../../../modules/disputes/releasedPhotos.ts';
import {runAudited} from '../../../modules/staff/auditLog.ts';
import {readQueuePage} from '../../../modules/staff/paging.ts';
import {sendParcelPage} from '../parcels/sendParcelPage.tsx';
import {redirectWithNotice, sendConsolePage} from '../sendConsolePage.tsx';
import {staffRouteConfig as config} from '../staffHttp.tsx';
import {FormText, QueueQuery} from '../staffSchemas.ts';
import {describeFormError} from '../staffTexts.ts';
import {DisputeQueuePage} from './DisputeQueuePage.tsx';

const PHOTO_ACTIONS = [
  {name: 'release', operation: releasePhoto, action: 'photo_released', notice: 'released'},
  {name: 'withdraw', operation: withdrawPhoto, action: 'photo_withdrawn', notice: 'withdrawn'},
] as const;

const DecisionBody = Type.Object({
  outcome: Type.Optional(defineEnum(disputeOutcomeEnum.enumValues)),
  note: FormText,
});

export const disputeRoutes: RoutePlugin = async (app, dependencies) => {
  const {database, clock} = dependencies;

  async function getDisputedParcel(disputeId: string) {
    const [row] = await database
      .select({code: parcels.code, parcelId: parcels.id, sellerId: parcels.sellerId})
      .from(disputes)
      .innerJoin(parcels, eq(parcels.id, disputes.parcelId))
      .where(eq(disputes.id, disputeId));
    if (!row) throw new ApiError('not_found');
    return row;
  }

  app.get(
    '/staff/disputes',
    {config, schema: {querystring: QueueQuery}},
    async ({query}, reply) => {
      const page = await readQueuePage(query.page, range => listOpenDisputes(database, range));
      return sendConsolePage(dependencies, reply, {
        section: 'disputes',
        title: 'Disputes',
        content: <DisputeQueuePage {...page} now={clock.now()} />,
      });
    },
  );

  for (const {name, operation, action, notice} of PHOTO_ACTIONS) {
    app.post(
      `/staff/disputes/:id/photos/:key/${name}`,
      {config, schema: {params: Type.Object({id: Uuid, key: Uuid})}},
      async ({params: {id: disputeId, key}, reviewer}, reply) => {
        const {code, ...subject} = await getDisputedParcel(disputeId);
        await runAudited(
          dependencies,
          {...subject, reviewerId: reviewer.id, action, mediaKey: key},
          transaction => operation(transaction, dependencies, {disputeId, key}),
        );
        return redirectWithNotice(reply, `/staff/parcels/${code}`, notice);
      },
    );
  }

  app.post(
    '/staff/disputes/:id/close',
    {config, schema: {params: IdParams, body: DecisionBody}},
    async ({params: {id: disputeId}, body: {outcome, note}, reviewer}, reply) => {
      const {code, ...subject} = await getDisputedParcel(disputeId);
      if (!outcome) {
        const form = {note, outcomeError: 'Choose an outcome.'};
        return sendParcelPage(dependencies, reply.status(422), code, form);
      }
      try {
        await runAudited(
          dependencies,
          {...subject, reviewerId: reviewer.id, action: 'dispute_closed'},
          transaction => closeDispute(transaction, dependencies, {disputeId, outcome, note}),
        );
      } catch (error) {
        const {statusCode, message} = describeFormError(error);
        const form = {outcome, note, noteError: message};
        return sendParcelPage(dependencies, reply.status(statusCode), code, form);
      }
      return redirectWithNotice(reply, '/staff/disputes', 'closed');
    },
  );
};
