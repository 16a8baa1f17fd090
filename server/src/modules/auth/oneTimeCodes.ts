import {randomUUID} from 'node:crypto';
import {and, desc, eq, gt, isNotNull, lt} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {codeSubjects, oneTimeCodes} from '../../db/schema/auth.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {SmsRefusedError} from '../../gateways/smsSender.ts';
import {createKeyedHash, isSameSecret} from '../../lib/secrets.ts';
import {
  addSeconds,
  DAY_SECONDS,
  getSecondsUntil,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from '../../lib/time.ts';

const CODE_LIFETIME_SECONDS = 10 * MINUTE_SECONDS;
export const CODE_RETENTION_SECONDS = DAY_SECONDS;
const LOCK_SECONDS = 15 * MINUTE_SECONDS;
const MAX_FAILURE_COUNT = 5;

export interface CodeSubject {
  purpose: 'sign_in' | 'account_deletion' | 'staff_sign_in';
  phone: string;
}

/** Locks the subject's row, and throws while the subject is locked out. */
async function lockSubject(
  transaction: Transaction,
  config: Config,
  {purpose, phone}: CodeSubject,
  now: Date,
) {
  const subject = getOnlyRow(
    await transaction
      .insert(codeSubjects)
      .values({subjectHash: createKeyedHash(config.HASH_SECRET, purpose, phone), updatedAt: now})
      .onConflictDoUpdate({target: codeSubjects.subjectHash, set: {updatedAt: now}})
      .returning(),
  );
  if (subject.lockedUntil && subject.lockedUntil > now) {
    throw new ApiError('code_locked', {
      retryAfterSeconds: getSecondsUntil(subject.lockedUntil, now),
    });
  }
  return subject;
}

async function invalidateCodes(transaction: Transaction, subjectHash: string): Promise<void> {
  await transaction
    .update(oneTimeCodes)
    .set({codeHash: null})
    .where(eq(oneTimeCodes.subjectHash, subjectHash));
}

/** Stores a new code, or returns only the remaining wait when a usable code was just sent. */
async function issueCode(
  {config, database, clock, generateOtp}: Dependencies,
  subject: CodeSubject,
) {
  const now = clock.now();
  return database.transaction(async transaction => {
    const {subjectHash} = await lockSubject(transaction, config, subject, now);
    const recentCodes = await transaction
      .select()
      .from(oneTimeCodes)
      .where(
        and(
          eq(oneTimeCodes.subjectHash, subjectHash),
          gt(oneTimeCodes.sentAt, addSeconds(now, -HOUR_SECONDS)),
        ),
      )
      .orderBy(desc(oneTimeCodes.sentAt));

    const [latestCode] = recentCodes;
    const resendInSeconds =
      latestCode && !latestCode.isSendUnconfirmed
        ? getSecondsUntil(addSeconds(latestCode.sentAt, config.CODE_RESEND_SECONDS), now)
        : 0;
    if (resendInSeconds > 0) {
      if (latestCode?.codeHash) return {resendInSeconds};
      throw new ApiError('code_limit_reached', {retryAfterSeconds: resendInSeconds});
    }
    const limitingCode = recentCodes[config.CODES_PER_PHONE_PER_HOUR - 1];
    if (limitingCode) {
      const retryAfterSeconds = getSecondsUntil(addSeconds(limitingCode.sentAt, HOUR_SECONDS), now);
      throw new ApiError('code_limit_reached', {retryAfterSeconds});
    }

    const id = randomUUID();
    const digits = generateOtp();
    const codeHash = createKeyedHash(config.HASH_SECRET, 'code', id, digits);
    await invalidateCodes(transaction, subjectHash);
    await transaction.insert(oneTimeCodes).values({id, subjectHash, codeHash, sentAt: now});
    return {resendInSeconds: config.CODE_RESEND_SECONDS, code: {id, digits}};
  });
}

/** A repeat within the resend interval succeeds without a second SMS. */
export async function sendOneTimeCode(
  dependencies: Dependencies,
  subject: CodeSubject,
  formatSms: (code: string) => string,
): Promise<{resendInSeconds: number}> {
  const {database, smsSender, logger} = dependencies;
  const {resendInSeconds, code} = await issueCode(dependencies, subject);
  if (!code) return {resendInSeconds};
  try {
    await smsSender.send(subject.phone, formatSms(code.digits));
  } catch (err) {
    logger.warn({err, purpose: subject.purpose}, 'SMS gateway did not accept a one-time code');
    const isCode = eq(oneTimeCodes.id, code.id);
    // An SMS that may have been sent keeps its row, which counts toward the hourly limit.
    if (err instanceof SmsRefusedError) await database.delete(oneTimeCodes).where(isCode);
    else await database.update(oneTimeCodes).set({isSendUnconfirmed: true}).where(isCode);
    throw new ApiError('sms_failed');
  }
  return {resendInSeconds};
}

async function recordFailure(
  transaction: Transaction,
  {subjectHash, failureCount}: typeof codeSubjects.$inferSelect,
  now: Date,
): Promise<ApiError> {
  const isSubject = eq(codeSubjects.subjectHash, subjectHash);
  const attemptsLeft = MAX_FAILURE_COUNT - failureCount - 1;
  if (attemptsLeft > 0) {
    await transaction
      .update(codeSubjects)
      .set({failureCount: failureCount + 1})
      .where(isSubject);
    return new ApiError('code_wrong', {field: 'code', attemptsLeft});
  }
  const lockedUntil = addSeconds(now, LOCK_SECONDS);
  await transaction.update(codeSubjects).set({failureCount: 0, lockedUntil}).where(isSubject);
  return new ApiError('code_locked', {retryAfterSeconds: LOCK_SECONDS});
}

/** Uses up the subject's code if `digits` match it, and throws otherwise. */
export async function consumeOneTimeCode(
  {config, database, clock}: Dependencies,
  subject: CodeSubject,
  digits: string,
): Promise<void> {
  const now = clock.now();
  // The error is returned and thrown afterwards, so that the failure count commits.
  const error = await database.transaction(async transaction => {
    const subjectRow = await lockSubject(transaction, config, subject, now);
    const {subjectHash} = subjectRow;
    const [code] = await transaction
      .select()
      .from(oneTimeCodes)
      .where(
        and(
          eq(oneTimeCodes.subjectHash, subjectHash),
          isNotNull(oneTimeCodes.codeHash),
          gt(oneTimeCodes.sentAt, addSeconds(now, -CODE_LIFETIME_SECONDS)),
        ),
      );
    if (!code?.codeHash) throw new ApiError('code_expired', {field: 'code'});
    if (
      !isSameSecret(createKeyedHash(config.HASH_SECRET, 'code', code.id, digits), code.codeHash)
    ) {
      return recordFailure(transaction, subjectRow, now);
    }
    await invalidateCodes(transaction, subjectHash);
    await transaction
      .update(codeSubjects)
      .set({failureCount: 0})
      .where(eq(codeSubjects.subjectHash, subjectHash));
    return null;
  });
  if (error) throw error;
}

export async function deleteStaleCodes({database, clock}: Dependencies): Promise<void> {
  await database
    .delete(codeSubjects)
    .where(lt(codeSubjects.updatedAt, addSeconds(clock.now(), -CODE_RETENTION_SECONDS)));
}
