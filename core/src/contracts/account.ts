/** The backend's routes for sign-in, the account and its purchases. */
import { z } from 'zod';

import { entitlementSchema } from '../entitlement';
import { LANGUAGES } from '../format';
import type { Contract } from '../http/contract';

export const isoTimeSchema = z.iso.datetime({ offset: true });

/** Wider than zod's own, which refuses `r&d@` and top-level domains in punycode. */
const EMAIL = /^[\w'+&=#-]+(\.[\w'+&=#-]+)*@([a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

/** One spelling for each address, however it was typed. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: EMAIL }));

/** People paste codes with the spaces or dashes that a mail program adds. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

/** The backend only keeps `url` for the user's next phone, and never dials it. */
export const pairingSchema = z.object({
  hubId: z.string().regex(/^[\w-]{1,64}$/),
  url: z.url({ protocol: /^https?$/ }).regex(/^[^\0]{1,300}$/),
});

export const pairingRecordSchema = pairingSchema.extend({
  pairedAt: isoTimeSchema,
  lastHeardAt: isoTimeSchema.nullable(),
  /** True from the "home unreachable" alarm until the hub is heard again. */
  unreachable: z.boolean(),
});

export const receiptSchema = z.object({
  /** `apple` or `google`. */
  store: z.string().regex(/^[a-z]{1,20}$/),
  productId: z.string().max(100),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().regex(/^[\w-][\w.+/=:-]{0,19999}$/, 'Not a store token'),
});
export type Receipt = z.infer<typeof receiptSchema>;

const entitlementReplySchema = entitlementSchema.extend({
  expiresAt: isoTimeSchema.nullable(),
  checkedAt: isoTimeSchema,
});
export type EntitlementReply = z.infer<typeof entitlementReplySchema>;

export const RATE_LIMITED = { 429: '`rate-limited`: see the Retry-After header.' };

export const accountApi = {
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a sign-in code. The answer is the same whether or not the account exists.',
    body: z.object({ email: emailSchema, language: z.enum(LANGUAGES).default('en') }),
    refusals: {
      422: '`mail-refused`: the mail server does not take this address.',
      503: '`mail-unavailable`: the mail server took no mail.',
      ...RATE_LIMITED,
    },
  },
  signIn: {
    method: 'post',
    path: '/auth/session',
    summary: 'Swap a code for a session token. The first sign-in makes the account.',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    reply: z.object({ token: z.string() }),
    refusals: { 400: '`wrong-code`: wrong, expired, used or out of tries.', ...RATE_LIMITED },
  },
  signOut: { method: 'delete', path: '/auth/session', summary: 'End this session.' },
  me: {
    method: 'get',
    path: '/me',
    summary: 'Read the account and its hub pairing record.',
    reply: z.object({ id: z.string(), email: z.string(), hub: pairingRecordSchema.nullable() }),
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and all that is held for it. Store billing goes on.',
  },
  entitlement: {
    method: 'get',
    path: '/entitlement',
    summary: "Read the tier that the account's purchases give.",
    reply: entitlementReplySchema,
  },
  sendReceipt: {
    method: 'post',
    path: '/receipts',
    summary:
      'Verify a purchase. With a bearer token it joins that account; without, the answer is for the purchase alone.',
    body: receiptSchema.extend({
      /** Takes the purchase from any other account that owns it. */
      restore: z.boolean().default(false),
    }),
    reply: entitlementReplySchema,
    refusals: {
      409: '`owned-elsewhere`: another account owns the purchase, and `restore` is not set.',
      422: '`invalid-receipt`, or `unknown-store` when the server has no keys for that store.',
      503: '`store-unavailable`: nothing changed, so try again later.',
      ...RATE_LIMITED,
    },
  },
} as const satisfies Record<string, Contract>;
