import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyReply} from 'fastify';
import {Type} from 'typebox';
import type {RoutePlugin} from '../../../dependencies.ts';
import {
  authenticateReviewer,
  MAX_PASSWORD_ATTEMPTS,
  PASSWORD_LOCK_MINUTES,
} from '../../../modules/staff/authenticateReviewer.ts';
import {createStaffSession, deleteStaffSession} from '../../../modules/staff/staffSessions.ts';
import {confirmStaffCode, sendStaffCode} from '../../../modules/staff/staffSignIn.ts';
import {readSessionToken, sendStaffPage, SESSION_COOKIE, staffRouteConfig} from '../staffHttp.tsx';
import {FormText} from '../staffSchemas.ts';
import {describeFormError} from '../staffTexts.ts';
import {requireSession} from './requireSession.ts';
import {CodePage, PasswordPage} from './signInPages.tsx';

const WRONG_CREDENTIALS_MESSAGE = `Wrong username or password. After ${MAX_PASSWORD_ATTEMPTS} failures, the account is locked for your network for ${PASSWORD_LOCK_MINUTES} minutes.`;

function sendCodePage(reply: FastifyReply, messages: {error?: string; status?: string} = {}) {
  return sendStaffPage(reply, <CodePage phone={reply.request.reviewer.phone} {...messages} />);
}

export const signInRoutes: RoutePlugin = async (app, dependencies) => {
  const config = staffRouteConfig;
  const rateLimit = {max: dependencies.config.SIGN_INS_PER_IP_PER_HOUR, timeWindow: '1 hour'};
  const codeStep = {config, onRequest: requireSession(dependencies, {isCodeConfirmed: false})};

  async function replaceSession(reply: FastifyReply, token: string, nextPath: string) {
    await deleteStaffSession(dependencies, readSessionToken(reply.request));
    return reply.setCookie(SESSION_COOKIE, token).redirect(nextPath, 303);
  }

  app.get(
    '/staff/sign-in',
    {config, schema: {querystring: Type.Object({expired: Type.Optional(Type.Boolean())})}},
    async ({query}, reply) => sendStaffPage(reply, <PasswordPage isExpired={query.expired} />),
  );

  app.post(
    '/staff/sign-in',
    {
      config: {...config, rateLimit},
      schema: {body: Type.Object({username: FormText, password: FormText})},
    },
    async ({body, ip}, reply) => {
      const sendError = ({statusCode, message}: {statusCode: number; message: string}) =>
        sendStaffPage(
          reply.status(statusCode),
          <PasswordPage username={body.username} error={message} />,
        );

      const reviewer = await authenticateReviewer(dependencies, body, normalizeIP(ip));
      if (!reviewer) return sendError({statusCode: 401, message: WRONG_CREDENTIALS_MESSAGE});
      try {
        await sendStaffCode(dependencies, reviewer);
      } catch (error) {
        return sendError(describeFormError(error));
      }
      const session = {reviewerId: reviewer.id, isCodeConfirmed: false};
      const token = await createStaffSession(dependencies, session);
      return replaceSession(reply, token, '/staff/sign-in/code');
    },
  );

  app.get('/staff/sign-in/code', codeStep, async (_request, reply) => sendCodePage(reply));

  app.post(
    '/staff/sign-in/code',
    {...codeStep, schema: {body: Type.Object({code: FormText})}},
    async ({body, reviewer}, reply) => {
      const digits = body.code.replace(/\D/g, '');
      if (digits.length !== 6) {
        return sendCodePage(reply.status(422), {error: 'Enter the 6 digits from the SMS.'});
      }
      try {
        const token = await confirmStaffCode(dependencies, reviewer, digits);
        return await replaceSession(reply, token, '/staff');
      } catch (error) {
        const {statusCode, message} = describeFormError(error);
        return sendCodePage(reply.status(statusCode), {error: message});
      }
    },
  );

  app.post('/staff/sign-in/resend', codeStep, async ({reviewer}, reply) => {
    try {
      const {resendInSeconds} = await sendStaffCode(dependencies, reviewer);
      const status = `Use the newest SMS. You can ask for another code in ${resendInSeconds} s.`;
      return sendCodePage(reply, {status});
    } catch (error) {
      const {statusCode, message} = describeFormError(error);
      return sendCodePage(reply.status(statusCode), {error: message});
    }
  });

  app.post('/staff/sign-out', {config}, async (request, reply) => {
    await deleteStaffSession(dependencies, readSessionToken(request));
    return reply.clearCookie(SESSION_COOKIE).redirect('/staff/sign-in', 303);
  });
};
