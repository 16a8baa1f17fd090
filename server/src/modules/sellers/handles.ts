import {eq} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {handleReservations, type Seller} from '../../db/schema/sellers.ts';
import {ApiError} from '../../errors.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {cleanText} from '../../lib/text.ts';
import {updateSeller} from './sellerQueries.ts';

/** A reservation is permanent, so without a limit one seller could reserve every good name. */
const MAX_HANDLE_COUNT = 20;

// A handle appears in SMS to strangers, so it must not pass for an authority or a wallet.
const RESERVED_SUBSTRINGS = [
  'kabidhi',
  'mpesa',
  'tigopesa',
  'halopesa',
  'airtelmoney',
  'mixxbyyas',
  'vodacom',
  'halotel',
  'polisi',
  'serikali',
  'mahakama',
  'takukuru',
  'uhamiaji',
];
const RESERVED_WORDS = [
  'admin',
  'staff',
  'support',
  'police',
  'government',
  'tra',
  'tcra',
  'nida',
  'brela',
  'airtel',
  'tigo',
  'tpesa',
  'ttcl',
  'verified',
  'trusted',
];

const LOOKALIKE_LETTERS: Record<string, string> = {0: 'o', 1: 'i', l: 'i', 3: 'e', 4: 'a', 5: 's'};

/** Gives the same result for names that read alike, such as "polisi" and "p0li5i". */
function foldLookalikes(name: string): string {
  return name.replace(/./g, character => LOOKALIKE_LETTERS[character] ?? character);
}

function isReserved(handle: string): boolean {
  const compactHandle = handle.replaceAll('-', '');
  const foldedHandle = foldLookalikes(compactHandle);
  return (
    RESERVED_SUBSTRINGS.some(substring => foldedHandle.includes(foldLookalikes(substring))) ||
    [compactHandle, ...handle.split('-')].some(word => RESERVED_WORDS.includes(word))
  );
}

export function normalizeHandle(input: string): string {
  return cleanText(input).toLowerCase().replace(/^@/, '');
}

export function hashHandle(config: Config, handle: string): string {
  return createKeyedHash(config.HASH_SECRET, 'handle', handle);
}

/** Reserves the handle for the locked `seller` permanently, and returns its normalised form. */
export async function reserveHandle(
  transaction: Transaction,
  config: Config,
  seller: Seller,
  input: string,
): Promise<string> {
  const handle = normalizeHandle(input);
  if (!/^[a-z0-9-]{3,30}$/.test(handle)) throw new ApiError('handle_invalid', {field: 'handle'});
  if (isReserved(handle)) throw new ApiError('handle_reserved', {field: 'handle'});

  const handleHash = hashHandle(config, handle);
  const {rowCount} = await transaction
    .insert(handleReservations)
    .values({handleHash, sellerId: seller.id})
    .onConflictDoNothing();
  if (rowCount === 0) {
    const {sellerId} = getOnlyRow(
      await transaction
        .select()
        .from(handleReservations)
        .where(eq(handleReservations.handleHash, handleHash)),
    );
    if (sellerId !== seller.id) throw new ApiError('handle_taken', {field: 'handle'});
    return handle;
  }

  // An account is unusable without a handle, so its first one is allowed at any count.
  if (seller.handle && seller.handleCount >= MAX_HANDLE_COUNT) {
    throw new ApiError('handle_limit_reached', {field: 'handle'});
  }
  await updateSeller(transaction, seller.id, {handleCount: seller.handleCount + 1});
  return handle;
}
