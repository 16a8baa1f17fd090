import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import {Type} from 'typebox';
import {runPeriodicOperations} from '../src/jobs/periodicOperations.ts';
import {normalizePhone} from '../src/lib/phone.ts';
import {defineBody, LanguageSchema, PhoneInput} from '../src/lib/schemas.ts';
import {createSession} from '../src/modules/auth/sessions.ts';
import {PlanSchema} from '../src/modules/sellers/sellerSchemas.ts';
import {signAccessToken} from '../src/plugins/authentication.ts';
import {createSeller} from './createSeller.ts';
import type {DevDependencies} from './devDependencies.ts';
import {registerSampleParcel} from './seed/sampleParcels.ts';
import {createUniqueReviewer} from './testReviewer.ts';

const config = {skipSellerAuth: true};

const SellerBody = Type.Partial(
  defineBody({
    plan: PlanSchema,
    parcelCount: Type.Integer({minimum: 0, maximum: 150}),
    handle: Type.String(),
    displayName: Type.String(),
    smsLanguage: LanguageSchema,
  }),
);

/** The controls that end-to-end tests use in place of a second phone and of waiting. */
export const devRoutes: FastifyPluginAsyncTypebox<DevDependencies> = async (app, dependencies) => {
  const {smsSender, clock} = dependencies;

  app.get(
    '/dev/sms',
    {config, schema: {querystring: Type.Object({phone: Type.Optional(PhoneInput)})}},
    async ({query}) => {
      const phone = query.phone && normalizePhone(query.phone, 'phone');
      return smsSender.messages.filter(message => !phone || message.phone === phone);
    },
  );

  app.post(
    '/dev/sms/failure',
    {config, schema: {body: defineBody({phone: PhoneInput, isFailing: Type.Boolean()})}},
    async ({body}) => {
      const phone = normalizePhone(body.phone, 'phone');
      if (body.isFailing) smsSender.failingPhones.add(phone);
      else smsSender.failingPhones.delete(phone);
      return {failingPhones: [...smsSender.failingPhones]};
    },
  );

  app.post(
    '/dev/clock',
    {config, schema: {body: defineBody({advanceSeconds: Type.Number()})}},
    async ({body}) => {
      clock.advance(body.advanceSeconds);
      await runPeriodicOperations(dependencies);
      return {now: clock.now()};
    },
  );

  app.post('/dev/reviewers', {config}, () => createUniqueReviewer(dependencies));

  app.post('/dev/sellers', {config, schema: {body: SellerBody}}, async ({body}) => {
    const seller = await createSeller(dependencies, body);
    for (let index = 0; index < (body.parcelCount ?? 0); index++) {
      await registerSampleParcel(dependencies, seller.id, index);
    }
    return {
      ...seller,
      accessToken: signAccessToken(app, seller.id),
      refreshToken: await createSession(dependencies, seller.id),
    };
  });
};
