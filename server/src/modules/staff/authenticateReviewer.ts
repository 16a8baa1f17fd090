import {and, eq, isNull, lte, sql} from 'drizzle-orm';
import {passwordAttempts, reviewers, type Reviewer} from '../../db/schema/staff.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {addSeconds, MINUTE_SECONDS} from '../../lib/time.ts';
import {isSamePassword} from './passwords.ts';
import {normalizeUsername, type Credentials} from './reviewers.ts';

export const MAX_PASSWORD_ATTEMPTS = 5;
export const PASSWORD_LOCK_MINUTES = 15;

function matchExpiredAttempts(now: Date) {
  const cutoff = addSeconds(now, -PASSWORD_LOCK_MINUTES * MINUTE_SECONDS);
  return lte(passwordAttempts.lastAttemptAt, cutoff);
}

/** Resolves to false, and counts nothing, while `addressHash` is locked out of the account. */
async function countAttempt(
  {database, clock}: Dependencies,
  reviewerId: string,
  addressHash: string,
): Promise<boolean> {
  const now = clock.now();
  const isExpired = matchExpiredAttempts(now);
  const {rowCount} = await database
    .insert(passwordAttempts)
    .values({reviewerId, addressHash, attemptCount: 1, lastAttemptAt: now})
    .onConflictDoUpdate({
      target: [passwordAttempts.reviewerId, passwordAttempts.addressHash],
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${passwordAttempts.attemptCount} + 1 end`,
        lastAttemptAt: now,
      },
      setWhere: sql`${passwordAttempts.attemptCount} < ${MAX_PASSWORD_ATTEMPTS} or ${isExpired}`,
    });
  return rowCount === 1;
}

/**
 * Resolves to null, after one password hash in each case, for a wrong password, an unknown or
 * disabled account, and a locked `clientAddress`.
 */
export async function authenticateReviewer(
  dependencies: Dependencies,
  {username, password}: Credentials,
  clientAddress: string,
): Promise<Reviewer | null> {
  const {config, database} = dependencies;
  const addressHash = createKeyedHash(config.HASH_SECRET, 'client_address', clientAddress);
  const [reviewer] = await database
    .select()
    .from(reviewers)
    .where(and(eq(reviewers.username, normalizeUsername(username)), isNull(reviewers.disabledAt)));
  // Counted before the password is checked, so that concurrent guesses share the limit.
  const isAllowed = reviewer && (await countAttempt(dependencies, reviewer.id, addressHash));
  const isCorrect = await isSamePassword(password, reviewer?.passwordHash ?? '');
  if (!isAllowed || !isCorrect) return null;
  await database
    .delete(passwordAttempts)
    .where(
      and(
        eq(passwordAttempts.reviewerId, reviewer.id),
        eq(passwordAttempts.addressHash, addressHash),
      ),
    );
  return reviewer;
}

export async function deleteExpiredPasswordAttempts({database, clock}: Dependencies) {
  await database.delete(passwordAttempts).where(matchExpiredAttempts(clock.now()));
}
