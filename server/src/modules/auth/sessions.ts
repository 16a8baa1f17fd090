import {and, eq, gt, lt, or} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {sessions} from '../../db/schema/auth.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {createKeyedHash, generateToken} from '../../lib/secrets.ts';
import {addSeconds, DAY_SECONDS} from '../../lib/time.ts';

export const SESSION_IDLE_SECONDS = 180 * DAY_SECONDS;

function hashToken(config: Config, refreshToken: string): string {
  return createKeyedHash(config.HASH_SECRET, 'refresh_token', refreshToken);
}

function matchToken(tokenHash: string) {
  return or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash));
}

/** Returns the new session's refresh token. */
export async function createSession({config, database, clock}: Dependencies, sellerId: string) {
  const refreshToken = generateToken();
  await database.insert(sessions).values({
    sellerId,
    tokenHash: hashToken(config, refreshToken),
    expiresAt: addSeconds(clock.now(), SESSION_IDLE_SECONDS),
  });
  return refreshToken;
}

/**
 * The successor is derived from `refreshToken`, so a repeated or reordered request returns the
 * same one. `refreshToken` stays valid until that successor is used.
 */
export async function rotateSession({config, database, clock}: Dependencies, refreshToken: string) {
  const now = clock.now();
  const tokenHash = hashToken(config, refreshToken);
  const successorToken = createKeyedHash(config.HASH_SECRET, 'successor_token', refreshToken);
  const [session] = await database
    .update(sessions)
    .set({
      tokenHash: hashToken(config, successorToken),
      previousTokenHash: tokenHash,
      expiresAt: addSeconds(now, SESSION_IDLE_SECONDS),
    })
    .where(and(matchToken(tokenHash), gt(sessions.expiresAt, now)))
    .returning({sellerId: sessions.sellerId});
  if (!session) throw new ApiError('unauthorized');
  return {sellerId: session.sellerId, refreshToken: successorToken};
}

export async function deleteSession({config, database}: Dependencies, refreshToken: string) {
  await database.delete(sessions).where(matchToken(hashToken(config, refreshToken)));
}

export async function deleteExpiredSessions({database, clock}: Dependencies): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
}
