/** The ways in which talking to a miner fails. */
import { z } from 'zod';

export const minerFailureSchema = z.object({
  reason: z.enum([
    /** No whole reply came before the deadline. */
    'timeout',
    /** The connection was refused or dropped, or the name did not resolve. */
    'unreachable',
    'too-large',
    /** The reply was cut short or is not in the firmware's format. */
    'garbled',
    /** An HTTP status that the firmware does not use; `detail` holds it. */
    'http-status',
    /** Something answers, but not as the expected firmware, or as any. */
    'not-a-miner',
    /** The firmware serves only callers on a private network. */
    'caller-refused',
    'login-needed',
    'login-refused',
    /** A write needs a one-time code, or the one given was wrong. */
    'code-needed',
    /** The miner turned a command down; `detail` holds its words. */
    'rejected',
    /** Other hardware now answers at this miner's address. */
    'wrong-machine',
    'cancelled',
  ]),
  /** Short and safe to show. Never a raw reply, which may hold wallets and passwords. */
  detail: z.string().optional(),
  /** The miner had already taken part of the change that it `rejected`. */
  partway: z.boolean().optional(),
});
export type MinerFailure = z.infer<typeof minerFailureSchema>;

/** Thrown inside transports and drivers. `MinerClient` turns it into a value. */
export class MinerError extends Error {
  readonly failure: MinerFailure;

  constructor(reason: MinerFailure['reason'], detail?: string) {
    super(reason);
    this.failure = detail === undefined ? { reason } : { reason, detail };
  }
}
