import type {FastifyError, FastifyReply} from 'fastify';
import type {VNode} from 'preact';
import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import type {Language} from '../../lib/language.ts';
import {DAY_SECONDS} from '../../lib/time.ts';
import {readMediaFile} from '../../modules/media/mediaFiles.ts';
import {parseParcelCode} from '../../modules/parcels/parcelCode.ts';
import {findPublicProfile} from '../../modules/sellers/publicProfile.ts';
import {convertToApiError} from '../../plugins/errorHandler.ts';
import {createFailureLimiter} from '../failureLimiter.ts';
import {sendHtml} from '../sendHtml.ts';
import {NotFoundPage, ParcelNotFoundPage, RateLimitedPage, ServerErrorPage} from './errorPages.tsx';
import {HomePage} from './HomePage.tsx';
import {ParcelPage} from './ParcelPage.tsx';
import {PrivacyPage} from './PrivacyPage.tsx';
import {createPublicParcelReader} from './publicParcel.ts';
import {parcelStylesheet, publicStylesheet} from './publicStylesheet.ts';
import {selectLanguage} from './selectLanguage.ts';
import {SellerPage} from './SellerPage.tsx';
import {renderSocialImage, SOCIAL_IMAGE} from './socialImage.tsx';

const config = {skipSellerAuth: true};

function sendPage(reply: FastifyReply, renderPage: (language: Language) => VNode) {
  return sendHtml(reply, publicStylesheet, renderPage(selectLanguage(reply.request)));
}

export function sendPublicErrorPage(error: FastifyError | ApiError, reply: FastifyReply) {
  const {statusCode, details} = convertToApiError(error);
  const {retryAfterSeconds} = details;
  reply.status(statusCode);
  if (statusCode >= 500) {
    reply.log.error({err: error}, 'Request failed');
    return sendPage(reply, language => <ServerErrorPage language={language} />);
  }
  if (!retryAfterSeconds) return sendPage(reply, language => <NotFoundPage language={language} />);
  reply.header('retry-after', retryAfterSeconds);
  return sendPage(reply, language => (
    <RateLimitedPage language={language} retryAfterSeconds={retryAfterSeconds} />
  ));
}

export const publicRoutes: RoutePlugin = async (app, dependencies) => {
  const {FAILED_LOOKUPS_PER_IP_PER_HOUR, SMS_REPLY_NUMBER} = dependencies.config;
  const findPublicParcel = createPublicParcelReader(dependencies.database);
  const lookupLimiter = createFailureLimiter(app, FAILED_LOOKUPS_PER_IP_PER_HOUR);
  let socialImage: Buffer | undefined;

  app.setErrorHandler<FastifyError>((error, _request, reply) => sendPublicErrorPage(error, reply));

  app.get(
    '/',
    {config, schema: {querystring: Type.Object({code: Type.Optional(Type.String())})}},
    async (request, reply) => {
      const input = request.query.code;
      const code = input && parseParcelCode(input);
      if (code) return reply.redirect(`/p/${code}?lang=${selectLanguage(request)}`);
      if (input !== undefined) reply.status(422);
      return sendPage(reply, language => <HomePage language={language} failedInput={input} />);
    },
  );

  app.get(
    '/p/:code',
    {config, schema: {params: Type.Object({code: Type.String()})}},
    async (request, reply) => {
      await lookupLimiter.assertBelowLimit(request);
      const code = parseParcelCode(request.params.code);
      const parcel = code && (await findPublicParcel(code));
      if (!parcel) {
        await lookupLimiter.recordFailure(request);
        return sendPage(reply.status(404), language => (
          <ParcelNotFoundPage language={language} input={request.params.code} />
        ));
      }
      const language = selectLanguage(request);
      return sendHtml(
        reply,
        parcelStylesheet,
        <ParcelPage parcel={parcel} language={language} replyNumber={SMS_REPLY_NUMBER} />,
      );
    },
  );

  app.get(
    '/p/:code/photos/:key',
    {config, schema: {params: Type.Object({code: Type.String(), key: Type.String()})}},
    async ({params}, reply) => {
      const code = parseParcelCode(params.code);
      const parcel = code ? await findPublicParcel(code) : null;
      const isReleased = parcel?.releasedPhotoKeys.includes(params.key);
      const file = isReleased && (await readMediaFile(dependencies.mediaStorage, params.key));
      if (!file) throw new ApiError('not_found');
      return reply.type('image/jpeg').header('x-robots-tag', 'noindex').send(file);
    },
  );

  app.get(
    '/s/:handle',
    {config, schema: {params: Type.Object({handle: Type.String()})}},
    async (request, reply) => {
      await lookupLimiter.assertBelowLimit(request);
      const profile = await findPublicProfile(dependencies, request.params.handle);
      if (!profile) {
        await lookupLimiter.recordFailure(request);
        return sendPage(reply.status(404), language => (
          <NotFoundPage language={language} isSeller />
        ));
      }
      if (profile.handle !== request.params.handle) {
        return reply.redirect(`/s/${profile.handle}?lang=${selectLanguage(request)}`);
      }
      return sendPage(reply, language => (
        <SellerPage profile={profile} language={language} config={dependencies.config} />
      ));
    },
  );

  app.get('/privacy', {config}, async (_request, reply) =>
    sendPage(reply, language => <PrivacyPage language={language} config={dependencies.config} />),
  );

  app.get(SOCIAL_IMAGE.path, {config}, async (_request, reply) => {
    socialImage ??= await renderSocialImage();
    return reply
      .type('image/png')
      .header('cache-control', `public, max-age=${DAY_SECONDS}`)
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(socialImage);
  });

  // A browser gets the not-found page, and an API client the JSON error.
  app.get('/*', {config}, (request, reply) => {
    if (request.headers.accept?.includes('text/html')) throw new ApiError('not_found');
    reply.callNotFound();
  });
};
