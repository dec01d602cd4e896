/** The pool slots of AxeOS 2.15. The machine's own list is the slots that were selected at boot. */
import { fields, list, number, present, type Fields } from '@pitlamp/core/firmware/fields';

import type { Machine } from '../machine';
import { overlaid, partsOf, poolOf, prefixed } from './flatPools';
import { watchReboots } from './info';

const MASK = '*****';

/** What a write resets each key to that it leaves out. */
const DEFAULTS = {
  ...partsOf(),
  Protocol: 'SV1',
  SuggestedDifficulty: 0,
  ExtranonceSubscribe: false,
  TLS: 0,
  Cert: 'x',
  DecodeCoinbase: true,
};

export function createSlotPools(machine: Machine) {
  const slots = new Map<number, Fields>();
  const hasRebooted = watchReboots(machine);
  let running = { primaryPoolIndex: 0, secondaryPoolIndex: 1 };
  let stored = running;

  const selected = () => [...new Set(Object.values(running))];

  function publish() {
    machine.pools = present(selected().map((id) => slots.get(id) ?? null)).map(poolOf);
  }

  /** Takes in what a test did to the machine's list, then what a reboot does to the selection. */
  function catchUp() {
    for (const [place, id] of selected().entries()) {
      const kept = slots.get(id) ?? { ...DEFAULTS, SuggestedDifficulty: 1000 };
      const parts = partsOf(machine.pools[place]);
      if (parts.URL) slots.set(id, { ...kept, ...parts, TLS: parts.TLS ? kept.TLS || 1 : 0 });
      else slots.delete(id);
    }
    if (!hasRebooted()) return;
    running = stored;
    publish();
  }

  const flat = (prefix: string, id: number) =>
    prefixed(prefix, { ...(slots.get(id) ?? DEFAULTS), Password: undefined });

  return {
    report() {
      catchUp();
      return {
        ...running,
        pools: [...slots].map(([id, slot]) => ({
          id,
          ...prefixed('stratum', { ...slot, Password: MASK }),
        })),
        // Still reported, but a write to them is ignored.
        ...flat('stratum', running.primaryPoolIndex),
        ...flat('fallbackStratum', running.secondaryPoolIndex),
      };
    },
    write(body: Fields) {
      catchUp();
      for (const sent of list(body.pools).map(fields)) {
        const id = Number(sent.id);
        const slot = overlaid(DEFAULTS, 'stratum', sent);
        if (slot.Password === MASK) slot.Password = slots.get(id)?.Password ?? DEFAULTS.Password;
        slots.set(id, slot);
      }
      stored = {
        primaryPoolIndex: number(body.primaryPoolIndex) ?? stored.primaryPoolIndex,
        secondaryPoolIndex: number(body.secondaryPoolIndex) ?? stored.secondaryPoolIndex,
      };
      publish();
    },
  };
}
