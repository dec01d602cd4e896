/** The hub's credential for the backend, and the old ones that it has yet to give back. */
import type { RelayGrant } from '@pitlamp/core/contracts/hub';
import type { SecretStore } from '@pitlamp/core/ports/secrets';
import { Mutex } from 'async-mutex';

const KEY = 'relay-grants';

export interface Grant extends RelayGrant {
  /** The phone that handed it over. */
  phoneId: string;
}

interface Held {
  current: Grant | null;
  retired: Grant[];
}

export async function openGrants(secrets: SecretStore) {
  const stored = await secrets.get(KEY);
  let held: Held = stored ? (JSON.parse(stored) as Held) : { current: null, retired: [] };
  const turn = new Mutex();

  const update = (change: (before: Held) => Held) =>
    turn.runExclusive(async () => {
      const next = change(held);
      await secrets.set(KEY, JSON.stringify(next));
      held = next;
    });

  return {
    current: () => held.current,
    retired: () => held.retired,
    /** Puts `next` in force, and retires the one that was. */
    replace: (next: Grant | null) =>
      update(({ current, retired }) => ({
        current: next,
        retired:
          current && current.credential !== next?.credential ? [...retired, current] : retired,
      })),
    /** For a credential that the backend no longer knows. */
    forget: (ended: Grant) =>
      update(({ current, retired }) => ({
        current: current === ended ? null : current,
        retired: retired.filter((grant) => grant !== ended),
      })),
  };
}
