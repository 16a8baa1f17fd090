import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {normalizePhone} from '../../src/lib/phone.ts';
import {defineBody, PhoneInput} from '../../src/lib/schemas.ts';
import {receiveSms} from '../../src/modules/sms/receiveSms.ts';
import type {DevDependencies} from '../devDependencies.ts';
import {listConversations, type RecordedReply} from './conversations.ts';

const config = {skipSellerAuth: true};

const pageFiles = [
  {url: '/dev', fileName: 'page.html', type: 'text/html'},
  {url: '/dev/page.css', fileName: 'page.css', type: 'text/css'},
  {url: '/dev/page.js', fileName: 'page.js', type: 'text/javascript'},
];

/** The page on which a developer plays the carrier and the buyer. */
export const smsInboxRoutes: FastifyPluginAsyncTypebox<DevDependencies> = async (
  app,
  dependencies,
) => {
  const {smsSender, clock} = dependencies;
  const replies: RecordedReply[] = [];

  for (const {url, fileName, type} of pageFiles) {
    // The default policy upgrades requests to HTTPS, which the dev server does not speak.
    app.get(url, {config}, async (_request, reply) =>
      reply
        .removeHeader('content-security-policy')
        .type(`${type}; charset=utf-8`)
        .send(await readFile(new URL(fileName, import.meta.url))),
    );
  }

  app.get('/dev/conversations', {config}, async () => ({
    now: clock.now(),
    conversations: await listConversations(dependencies, replies),
  }));

  app.post(
    '/dev/sms/reply',
    {config, schema: {body: defineBody({phone: PhoneInput, text: Type.String()})}},
    async ({body: {text, ...body}}) => {
      const phone = normalizePhone(body.phone, 'phone');
      replies.push({phone, text, messageCount: smsSender.messages.length});
      await receiveSms(dependencies, {id: randomUUID(), from: phone, text});
      return {received: true};
    },
  );
};
