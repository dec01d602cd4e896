/** Makes bearer tokens, and the hashes that are stored in place of secrets. */
import { createHash, createHmac, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token: string) => createHash('sha256').update(token).digest();

/** For values that are easy to guess, such as a code or an address: a database dump lacks the key. */
export const keyedHash = (key: string, value: string) =>
  createHmac('sha256', key).update(value).digest('base64url');
