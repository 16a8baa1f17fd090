import fastifyCookie from '@fastify/cookie';
import fastifyCsrfProtection from '@fastify/csrf-protection';
import fastifyFormbody from '@fastify/formbody';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {ComponentChildren} from 'preact';
import type {Config} from '../../config.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {sendHtml} from '../sendHtml.ts';
import {CsrfTokenContext} from './PostForm.tsx';
import {staffStylesheet} from './staffStylesheet.ts';

export const SESSION_COOKIE = 'staff_session';

/** Staff routes authenticate with the session cookie, and ignore a seller's token. */
export const staffRouteConfig = {skipSellerAuth: true};

export function readSessionToken(request: FastifyRequest): string {
  return request.cookies[SESSION_COOKIE] ?? '';
}

/** A CSRF token is valid only with the session that it was rendered for. */
function getCsrfUserInfo(request: FastifyRequest): string {
  return `session:${readSessionToken(request)}`;
}

/** Cookies, form bodies, and a CSRF check on every POST. */
export async function registerStaffHttp(app: FastifyInstance, config: Config): Promise<void> {
  const cookieOptions = {
    path: '/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
  } as const;
  await app.register(fastifyFormbody);
  await app.register(fastifyCookie, {parseOptions: cookieOptions});
  await app.register(fastifyCsrfProtection, {
    cookieKey: 'staff_csrf',
    cookieOpts: cookieOptions,
    getUserInfo: getCsrfUserInfo,
    csrfOpts: {userInfo: true, hmacKey: createKeyedHash(config.HASH_SECRET, 'staff_csrf')},
  });
  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') app.csrfProtection(request, reply, done);
    else done();
  });
}

export function sendStaffPage(reply: FastifyReply, page: ComponentChildren) {
  const csrfToken = reply.generateCsrf({userInfo: getCsrfUserInfo(reply.request)});
  return sendHtml(
    reply,
    staffStylesheet,
    <CsrfTokenContext value={csrfToken}>{page}</CsrfTokenContext>,
  );
}
