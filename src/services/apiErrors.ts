import {useTranslation} from 'react-i18next';
import {formatDuration} from '../utils/duration';
import {ERROR_RECOVERIES, type ApiErrorCode, type Recovery} from './errorRecoveries';
import type {ApiError as ErrorResponse} from './generatedApi';

export type ApiError = Omit<ErrorResponse, 'code'> & {code: ApiErrorCode};

function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    value.code in ERROR_RECOVERIES
  );
}

/** Anything else, such as a proxy's error page or a newer server's code, is an `internal_error`. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error) ? error : {code: 'internal_error', message: 'Unrecognised error'};
}

export function useDescribeError(): (error: unknown) => {message: string; recovery: Recovery} {
  const {t} = useTranslation('errors');
  return error => {
    const {code, attemptsLeft, maxLength, retryAfterSeconds} = toApiError(error);
    const wait = retryAfterSeconds ? formatDuration(retryAfterSeconds) : t('unknownWait');
    return {
      message: t(`codes.${code}`, {attemptsLeft, maxLength, wait}),
      recovery: ERROR_RECOVERIES[code],
    };
  };
}
