/** How the tries to reach one miner have gone. It is stored, so that background rounds add up. */
import { z } from 'zod';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;
const MISSES_TO_OFFLINE = 3;
export const SILENCE_TO_OFFLINE_MS = MISSES_TO_OFFLINE * POLL_INTERVAL_MS;
/** Polls closer together than this, as from pulling to refresh, count as one. */
const MIN_MISS_SPACING_MS = 0.9 * POLL_INTERVAL_MS;
/** The wait before each of the first searches for a lost miner. Later ones are hourly. */
const SEARCH_WAITS_MS = [0, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];

export const contactSchema = z.object({
  /** Poll intervals in a row that were spent trying in vain. */
  misses: z.int(),
  /** Those of them in which the network was known to be the miners' own. */
  witnessedMisses: z.int(),
  missedAt: z.number(),
  /** The stored login was refused, and is not sent again. */
  loginRefused: z.boolean(),
  searches: z.int(),
  searchedAt: z.number(),
});
export type Contact = z.infer<typeof contactSchema>;

export const NEW_CONTACT: Contact = {
  misses: 0,
  witnessedMisses: 0,
  missedAt: 0,
  loginRefused: false,
  searches: 0,
  searchedAt: 0,
};

export const isOffline = ({ misses }: Contact) => misses >= MISSES_TO_OFFLINE;

/** The poll that is under way decides whether it is offline. */
export const isOnLastPoll = ({ misses }: Contact) => misses === MISSES_TO_OFFLINE - 1;

/** Offline beyond doubt: on a café's network with the same addresses, a miner is only offline. */
export const isLost = ({ witnessedMisses }: Contact) => witnessedMisses >= MISSES_TO_OFFLINE;

export const isSearchDue = ({ searches, searchedAt }: Contact, now: number) =>
  Math.abs(now - searchedAt) >= (SEARCH_WAITS_MS[searches] ?? HOUR_MS);

export const withoutMisses = (contact: Contact): Contact =>
  contact.misses ? { ...contact, misses: 0, witnessedMisses: 0 } : contact;

interface Miss {
  dueAt: number;
  /** The later polls that fell due while this one was still waiting. */
  skippedPolls: number;
  isWitnessed: boolean;
}

export function withMiss(contact: Contact, { dueAt, skippedPolls, isWitnessed }: Miss): Contact {
  if (contact.misses && Math.abs(dueAt - contact.missedAt) < MIN_MISS_SPACING_MS) return contact;
  const count = contact.misses ? 1 + skippedPolls : 1;
  const misses = contact.misses + count;
  return {
    ...contact,
    misses,
    witnessedMisses: isWitnessed ? contact.witnessedMisses + count : 0,
    missedAt: dueAt,
    // A miner that comes back may have been reset, so its login gets one more try.
    loginRefused: contact.loginRefused && misses < MISSES_TO_OFFLINE,
  };
}

/** The waits between searches start over only after a quiet hour, or a flaky miner would sweep all day. */
export function withAnswer(contact: Contact, now: number): Contact {
  const isSettled = !contact.loginRefused && Math.abs(now - contact.searchedAt) >= HOUR_MS;
  return isSettled ? NEW_CONTACT : withoutMisses(contact);
}

export const withSearch = (contact: Contact, now: number): Contact => ({
  ...contact,
  searches: contact.searches + 1,
  searchedAt: now,
});
