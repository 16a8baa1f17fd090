import {randomBytes} from 'node:crypto';
import {and, desc, eq, sql} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import type {Executor} from '../../db/client.ts';
import {apiKeys} from '../../db/schema/plans.ts';
import type {Seller} from '../../db/schema/sellers.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../errors.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {cleanRequiredText} from '../../lib/text.ts';
import {MINUTE_SECONDS} from '../../lib/time.ts';
import {getActivePlan} from '../plans/planRules.ts';
import {getSeller, lockSeller, requireProfile} from '../sellers/sellerQueries.ts';
import type {ApiKeyList, CreatedApiKey, NewApiKey} from './reputationSchemas.ts';

const KEY_LIMIT = 5;
const REQUESTS_PER_MINUTE = 60;

function hashSecret(config: Config, secret: string): string {
  return createKeyedHash(config.HASH_SECRET, 'api-key', secret);
}

function hasApiAccess(seller: Seller, now: Date): boolean {
  return getActivePlan(seller, now) === 'business';
}

export async function listApiKeys(
  {config, database, clock}: Dependencies,
  sellerId: string,
): Promise<ApiKeyList> {
  const seller = requireProfile(await getSeller(database, sellerId));
  const rows = await database
    .select()
    .from(apiKeys)
    .where(eq(apiKeys.sellerId, sellerId))
    .orderBy(desc(apiKeys.createdAt));
  return {
    items: rows.map(({id, name, secretSuffix, createdAt, lastUsedAt}) => ({
      id,
      name,
      secretSuffix,
      createdAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt?.toISOString() ?? null,
    })),
    isEnabled: hasApiAccess(seller, clock.now()),
    keyLimit: KEY_LIMIT,
    requestsPerMinute: REQUESTS_PER_MINUTE,
    endpointUrl: `${config.PUBLIC_URL}/reputation/${seller.handle}`,
  };
}

export async function revokeApiKey(executor: Executor, sellerId: string, id: string) {
  await executor.delete(apiKeys).where(and(eq(apiKeys.sellerId, sellerId), eq(apiKeys.id, id)));
}

/** A repeated `input.id` replaces that key, so a lost response leaves no unknown secret active. */
export function createApiKey(
  {config, database, clock}: Dependencies,
  sellerId: string,
  input: NewApiKey,
): Promise<CreatedApiKey> {
  const {id} = input;
  const name = cleanRequiredText(input.name, 'name');
  return database.transaction(async transaction => {
    const seller = await lockSeller(transaction, sellerId);
    const now = clock.now();
    if (!hasApiAccess(seller, now)) throw new ApiError('business_plan_required');
    await revokeApiKey(transaction, sellerId, id);
    const keyCount = await transaction.$count(apiKeys, eq(apiKeys.sellerId, sellerId));
    if (keyCount >= KEY_LIMIT) throw new ApiError('api_key_limit_reached');

    // Hexadecimal, because chat apps format text between underscores and break lines at hyphens.
    const secret = `kbd_${randomBytes(20).toString('hex')}`;
    await transaction.insert(apiKeys).values({
      sellerId,
      id,
      name,
      secretHash: hashSecret(config, secret),
      secretSuffix: secret.slice(-4),
      createdAt: now,
    });
    return {id, name, secret};
  });
}

/** Counts one request of the key in `authorization`, and throws unless the request is allowed. */
export async function authorizeApiKey(
  {config, database, clock}: Dependencies,
  authorization = '',
): Promise<void> {
  const now = clock.now();
  const [apiKey] = await database
    .update(apiKeys)
    .set({
      lastUsedAt: now,
      minuteRequestCount: sql`case when ${apiKeys.lastUsedAt} >= date_trunc('minute', ${now}::timestamptz)
        then ${apiKeys.minuteRequestCount} + 1 else 1 end`,
    })
    .where(eq(apiKeys.secretHash, hashSecret(config, authorization.replace(/^Bearer /i, ''))))
    .returning();
  if (!apiKey) throw new ApiError('unauthorized');
  if (apiKey.minuteRequestCount > REQUESTS_PER_MINUTE) {
    throw new ApiError('rate_limited', {retryAfterSeconds: MINUTE_SECONDS - now.getUTCSeconds()});
  }
  if (!hasApiAccess(await getSeller(database, apiKey.sellerId), now)) {
    throw new ApiError('business_plan_required');
  }
}
