import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import type {Config} from '../../config.ts';
import {ApiError} from '../../errors.ts';
import {toLocalDate} from '../../lib/time.ts';

const SEPARATORS = /[\s.\p{Pd}\p{Cf}]/gu;
const EARLIEST_BIRTH_DATE = '1900-01-01';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function isPastDate(date: string, now: Date): boolean {
  // Date rolls 30 February over into March, so the round trip detects it.
  const isCalendarDate = new Date(date).toJSON()?.startsWith(date);
  return isCalendarDate && date >= EARLIEST_BIRTH_DATE && date < toLocalDate(now);
}

/** Returns a NIDA number in its printed form, YYYYMMDD-XXXXX-XXXXX-XX. */
export function normalizeIdNumber(input: string, now: Date): string {
  const digits = input.replace(SEPARATORS, '');
  if (!/^\d{20}$/.test(digits)) throw new ApiError('id_number_length', {field: 'idNumber'});
  if (!isPastDate(digits.replace(/^(.{4})(.{2})(.{2}).*/, '$1-$2-$3'), now)) {
    throw new ApiError('id_number_date', {field: 'idNumber'});
  }
  return digits.replace(/^(.{8})(.{5})(.{5})/, '$1-$2-$3-');
}

/** `sellerId` is authenticated with the number, so a value copied to another row fails to decrypt. */
export function encryptIdNumber(config: Config, sellerId: string, idNumber: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, Buffer.from(config.ENCRYPTION_KEY, 'hex'), iv);
  cipher.setAAD(Buffer.from(sellerId));
  const ciphertext = Buffer.concat([cipher.update(idNumber), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptIdNumber(config: Config, sellerId: string, encrypted: string): string {
  const bytes = Buffer.from(encrypted, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    Buffer.from(config.ENCRYPTION_KEY, 'hex'),
    bytes.subarray(0, IV_BYTES),
    {authTagLength: TAG_BYTES},
  );
  decipher.setAAD(Buffer.from(sellerId));
  decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES + TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
