import { hash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const KEY_BYTES = 32;
const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export function generateToken(): string {
  return randomBytes(KEY_BYTES).toString('hex');
}

export function computeSha256(text: string): string {
  return hash('sha256', text);
}

export function generateSixDigits(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** A six-digit secret needs a salted, slow hash; a random token does not. */
export async function hashShortSecret(secret: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${(await deriveKey(secret, salt, KEY_BYTES)).toString('hex')}`;
}

export async function verifyShortSecret(secret: string, storedHash: string): Promise<boolean> {
  const [salt, expectedKey] = storedHash.split(':');
  return timingSafeEqual(await deriveKey(secret, salt, KEY_BYTES), Buffer.from(expectedKey, 'hex'));
}
