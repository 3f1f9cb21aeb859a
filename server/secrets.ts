import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '../protocol/account';
import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from '../protocol/devices';

export function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** Returns 256 random bits, for device tokens and upload keys. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function generatePairingCode(): string {
  return generateCode(PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH);
}

export function generateSignInCode(): string {
  return generateCode('0123456789', SIGN_IN_CODE_LENGTH);
}

export function getCodeExpiry(now: Date): Date {
  return new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000);
}
