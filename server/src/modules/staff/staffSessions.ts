import {and, eq, gt, isNull, lte} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {reviewers, staffSessions, type Reviewer} from '../../db/schema/staff.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createKeyedHash, generateToken} from '../../lib/secrets.ts';
import {addSeconds, HOUR_SECONDS, MINUTE_SECONDS} from '../../lib/time.ts';

const IDLE_TIMEOUT_SECONDS = HOUR_SECONDS;
const LIFETIME_SECONDS = 8 * HOUR_SECONDS;
const UNCONFIRMED_LIFETIME_SECONDS = 15 * MINUTE_SECONDS;

export type SessionReviewer = Pick<Reviewer, 'id' | 'username' | 'phone'>;

function hashToken(config: Config, token: string): string {
  return createKeyedHash(config.HASH_SECRET, 'staff_session', token);
}

/** Resolves to the new session's token. */
export async function createStaffSession(
  {config, database, clock}: Dependencies,
  session: {reviewerId: string; isCodeConfirmed: boolean},
): Promise<string> {
  const token = generateToken();
  const now = clock.now();
  const lifetimeSeconds = session.isCodeConfirmed ? LIFETIME_SECONDS : UNCONFIRMED_LIFETIME_SECONDS;
  await database.insert(staffSessions).values({
    ...session,
    tokenHash: hashToken(config, token),
    lastUsedAt: now,
    expiresAt: addSeconds(now, lifetimeSeconds),
  });
  return token;
}

/** Restarts the idle timeout of a valid session, and resolves to its reviewer. */
export async function resumeStaffSession(
  {config, database, clock}: Dependencies,
  {token, isCodeConfirmed}: {token: string; isCodeConfirmed: boolean},
): Promise<SessionReviewer | undefined> {
  const now = clock.now();
  const [reviewer] = await database
    .update(staffSessions)
    .set({lastUsedAt: now})
    .from(reviewers)
    .where(
      and(
        eq(staffSessions.tokenHash, hashToken(config, token)),
        eq(staffSessions.isCodeConfirmed, isCodeConfirmed),
        gt(staffSessions.expiresAt, now),
        gt(staffSessions.lastUsedAt, addSeconds(now, -IDLE_TIMEOUT_SECONDS)),
        eq(reviewers.id, staffSessions.reviewerId),
        isNull(reviewers.disabledAt),
      ),
    )
    .returning({id: reviewers.id, username: reviewers.username, phone: reviewers.phone});
  return reviewer;
}

export async function deleteStaffSession({config, database}: Dependencies, token: string) {
  await database.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(config, token)));
}

export async function deleteExpiredStaffSessions({database, clock}: Dependencies): Promise<void> {
  await database.delete(staffSessions).where(lte(staffSessions.expiresAt, clock.now()));
}
