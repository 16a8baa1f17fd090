import {randomBytes, scrypt} from 'node:crypto';
import {isSameSecret} from '../../lib/secrets.ts';

/** One of the equivalent scrypt settings that OWASP recommends: 32 MiB, three passes. */
const SCRYPT_OPTIONS = {N: 2 ** 15, r: 8, p: 3, maxmem: 64 * 1024 * 1024};
const KEY_BYTES = 32;

/** Resolves to `salt.key`. */
export function hashPassword(
  password: string,
  salt = randomBytes(16).toString('base64url'),
): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize(), salt, KEY_BYTES, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(`${salt}.${key.toString('base64url')}`),
    );
  });
}

export async function isSamePassword(password: string, passwordHash: string): Promise<boolean> {
  const [salt] = passwordHash.split('.');
  return isSameSecret(await hashPassword(password, salt), passwordHash);
}
