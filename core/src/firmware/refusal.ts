/** A miner's reason for turning a command down, made safe to show. */
import { MinerError } from './failure';
import { text } from './fields';

const MAX_REASON_LENGTH = 160;
/** Anything shorter is a filler such as `x`, and hiding it would eat the words around it. */
const MIN_SECRET_LENGTH = 3;
const WALLET_LIKE = /\S*[a-z\d]{24}\S*/gi;
const HIDDEN = '…';
const SECRET_KEY = /user|pass|pwd/i;

/** The workers and passwords anywhere in a request's body. */
export function secretsIn(body: unknown): string[] {
  if (typeof body !== 'object' || body === null) return [];
  return Object.entries(body).flatMap(([key, value]: [string, unknown]) =>
    typeof value === 'string' && SECRET_KEY.test(key) ? value : secretsIn(value)
  );
}

/** `secrets` are what the command carried, since miners quote a command back. */
export function refusal(words: unknown, secrets: string[] = []) {
  const reason = secrets
    .filter(({ length }) => length >= MIN_SECRET_LENGTH)
    .sort((a, b) => b.length - a.length)
    .reduce((rest, secret) => rest.replaceAll(secret, HIDDEN), text(words) ?? '')
    .replace(WALLET_LIKE, HIDDEN)
    .slice(0, MAX_REASON_LENGTH);
  return new MinerError('rejected', reason || undefined);
}

/** Sends a change that takes several commands, and marks a refusal that follows a success. */
export async function sendInSteps<Step>(
  steps: Step[],
  send: (step: Step, index: number) => Promise<unknown>
) {
  for (const [index, step] of steps.entries()) {
    try {
      await send(step, index);
    } catch (error) {
      const isRefusal = error instanceof MinerError && error.failure.reason === 'rejected';
      if (isRefusal && index > 0) error.failure.partway = true;
      throw error;
    }
  }
}
