import type {Config} from '../../config.ts';
import {getOnlyRow, type Transaction} from '../../db/client.ts';
import {handleReservations} from '../../db/schema/sellers.ts';
import {ApiError} from '../../errors.ts';
import {createKeyedHash} from '../../lib/secrets.ts';
import {cleanText} from '../../lib/text.ts';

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

/** Reserves the handle for `sellerId` permanently, and returns its normalised form. */
export async function reserveHandle(
  transaction: Transaction,
  config: Config,
  sellerId: string,
  input: string,
): Promise<string> {
  const handle = normalizeHandle(input);
  if (!/^[a-z0-9-]{3,30}$/.test(handle)) throw new ApiError('handle_invalid', {field: 'handle'});
  if (isReserved(handle)) throw new ApiError('handle_reserved', {field: 'handle'});

  const handleHash = hashHandle(config, handle);
  const reservation = getOnlyRow(
    await transaction
      .insert(handleReservations)
      .values({handleHash, sellerId})
      .onConflictDoUpdate({target: handleReservations.handleHash, set: {handleHash}})
      .returning(),
  );
  if (reservation.sellerId !== sellerId) throw new ApiError('handle_taken', {field: 'handle'});
  return handle;
}
