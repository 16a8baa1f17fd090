import type {Dependencies} from '../../dependencies.ts';
import {consumeOneTimeCode, sendOneTimeCode} from '../auth/oneTimeCodes.ts';
import {recordAuditEntry} from './auditLog.ts';
import {createStaffSession, type SessionReviewer} from './staffSessions.ts';

function formatStaffSignInSms(code: string): string {
  return `${code} is your Kabidhi staff console code. If you are not signing in, someone knows your password: report it.`;
}

export function sendStaffCode(dependencies: Dependencies, {phone}: SessionReviewer) {
  return sendOneTimeCode(dependencies, {purpose: 'staff_sign_in', phone}, formatStaffSignInSms);
}

/** Resolves to the token of a new, confirmed session. */
export async function confirmStaffCode(
  dependencies: Dependencies,
  {id: reviewerId, phone}: SessionReviewer,
  digits: string,
): Promise<string> {
  await consumeOneTimeCode(dependencies, {purpose: 'staff_sign_in', phone}, digits);
  await recordAuditEntry(dependencies.database, dependencies, {reviewerId, action: 'signed_in'});
  return createStaffSession(dependencies, {reviewerId, isCodeConfirmed: true});
}
