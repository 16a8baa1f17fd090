import type {FastifyReply} from 'fastify';
import type {Dependencies} from '../../dependencies.ts';
import {countOpenDisputes} from '../../modules/disputes/disputeQueries.ts';
import {countPendingVerifications} from '../../modules/verification/verificationQueries.ts';
import {ConsoleLayout, type ConsolePage} from './ConsoleLayout.tsx';
import {sendStaffPage} from './staffHttp.tsx';

const NOTICES = {
  approved: 'Verification approved. The seller now has the ID verified badge.',
  rejected: 'Verification rejected. The seller can read your reason and submit again.',
  released: 'Photo released. It is now on the public page.',
  withdrawn: 'Photo withdrawn. It is private again.',
  closed: 'Dispute closed. All of its photos are private.',
};

/** The URL carries the notice's name and not its text, so a link cannot put words on a page. */
export function redirectWithNotice(
  reply: FastifyReply,
  path: string,
  notice: keyof typeof NOTICES,
) {
  return reply.redirect(`${path}?notice=${notice}`, 303);
}

export async function sendConsolePage(
  {database}: Dependencies,
  reply: FastifyReply,
  page: ConsolePage,
) {
  const {query, reviewer} = reply.request;
  const [disputes, verifications] = await Promise.all([
    countOpenDisputes(database),
    countPendingVerifications(database),
  ]);
  return sendStaffPage(
    reply,
    <ConsoleLayout
      {...page}
      username={reviewer.username}
      queueLengths={{disputes, verifications}}
      notice={Object.entries(NOTICES).find(([name]) => name === Object(query).notice)?.[1]}
    />,
  );
}
