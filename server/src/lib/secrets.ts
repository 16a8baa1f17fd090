import {createHmac, randomBytes, randomInt, timingSafeEqual} from 'node:crypto';

export function generateRandomOtp(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** HMAC-SHA256 of `parts`. The first part names the use, so hashes of different uses never match. */
export function createKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
