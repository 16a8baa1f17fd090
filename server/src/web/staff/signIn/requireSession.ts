import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Dependencies} from '../../../dependencies.ts';
import {resumeStaffSession, type SessionReviewer} from '../../../modules/staff/staffSessions.ts';
import {readSessionToken} from '../staffHttp.tsx';

declare module 'fastify' {
  interface FastifyRequest {
    reviewer: SessionReviewer;
  }
}

/** Returns a hook that sets `request.reviewer`, or redirects to the sign-in page. */
export function requireSession(
  dependencies: Dependencies,
  {isCodeConfirmed}: {isCodeConfirmed: boolean},
) {
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const token = readSessionToken(request);
    const reviewer = token && (await resumeStaffSession(dependencies, {token, isCodeConfirmed}));
    if (!reviewer) return reply.redirect(`/staff/sign-in${token && '?expired=true'}`, 303);
    request.reviewer = reviewer;
  };
}
