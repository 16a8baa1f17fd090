import type {Dependencies} from '../../dependencies.ts';
import type {Language} from '../../lib/language.ts';
import {normalizePhone} from '../../lib/phone.ts';
import {findOrCreateSeller} from '../sellers/findOrCreateSeller.ts';
import {signInSms} from './authSms.ts';
import {consumeOneTimeCode, sendOneTimeCode} from './oneTimeCodes.ts';
import {createSession} from './sessions.ts';

export async function sendSignInCode(
  dependencies: Dependencies,
  input: {phone: string; language?: Language},
) {
  const phone = normalizePhone(input.phone, 'phone');
  const formatSms = signInSms[input.language ?? 'sw'];
  return {phone, ...(await sendOneTimeCode(dependencies, {purpose: 'sign_in', phone}, formatSms))};
}

export async function verifySignInCode(
  dependencies: Dependencies,
  input: {phone: string; code: string},
) {
  const phone = normalizePhone(input.phone, 'phone');
  await consumeOneTimeCode(dependencies, {purpose: 'sign_in', phone}, input.code);
  const {id: sellerId} = await findOrCreateSeller(dependencies, phone);
  return {sellerId, refreshToken: await createSession(dependencies, sellerId)};
}
