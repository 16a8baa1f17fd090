import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ComponentProps} from 'preact';
import type {ApiError} from '../../errors.ts';
import {convertToApiError} from '../../plugins/errorHandler.ts';
import {Message} from '../components/Message.tsx';
import {sendHtml} from '../sendHtml.ts';
import {EntranceLayout} from './EntranceLayout.tsx';
import {staffStylesheet} from './staffStylesheet.ts';
import {formatWait} from './staffTexts.ts';

type ErrorMessage = ComponentProps<typeof Message>;

const EXPIRED_FORM_MESSAGE: ErrorMessage = {
  icon: 'time',
  tone: 'warning',
  title: 'This form has expired',
  body: 'Nothing was changed. Go back, reload the page and send it again.',
};

function describeError({code, statusCode, details}: ApiError): ErrorMessage {
  if (statusCode >= 500) {
    const body = 'The server could not finish this request. Go back and try again.';
    return {icon: 'cloud-offline', tone: 'danger', title: 'Something went wrong', body};
  }
  if (code === 'rate_limited') {
    return {
      icon: 'hourglass',
      tone: 'warning',
      title: 'Too many attempts',
      body: formatWait(details),
    };
  }
  if (code === 'action_not_available') {
    const body = 'A decision was recorded after you opened the page, so nothing was changed.';
    return {icon: 'checkmark-done', tone: 'warning', title: 'Already decided', body};
  }
  const body = 'The link is wrong, or the record has been deleted or replaced.';
  return {icon: 'compass', tone: 'accent', title: 'Not found', body};
}

export function sendStaffErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) request.log.error({err: error}, 'Request failed');
  const isCsrfFailure = error.statusCode === 403;
  const message = isCsrfFailure ? EXPIRED_FORM_MESSAGE : describeError(apiError);
  return sendHtml(
    reply.status(isCsrfFailure ? 403 : apiError.statusCode),
    staffStylesheet,
    <EntranceLayout title={message.title}>
      <Message {...message} action={{label: 'Back to the console', href: '/staff'}} />
    </EntranceLayout>,
  );
}
