import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const [NONCE_BYTES, TAG_BYTES] = [12, 16];

/** The purpose keeps a stored hash from being the sealing key of the same secret. */
const digest = (purpose: string, ...secrets: string[]): Buffer =>
  createHash('sha256')
    .update(JSON.stringify([purpose, ...secrets]))
    .digest();

export const deviceHash = (deviceId: string): string => digest('device', deviceId).toString('hex');

export const requestHash = (deviceId: string, idempotencyKey: string): string =>
  digest('request', deviceId, idempotencyKey).toString('hex');

export const restoreHash = (code: string): string => digest('restore', code).toString('hex');

/** Only the device's id opens it, so a copy of the database unlocks Pro for nobody. */
export function seal(text: string, deviceId: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, digest('seal', deviceId), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function unseal(sealed: string, deviceId: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, digest('seal', deviceId), bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
}
