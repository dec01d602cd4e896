/** The phone's whole side of the hub: its pairing, who is watching, and the fleet that results. */
import { hubAccessApi } from '../contracts/hub';
import type { Caller } from '../http/caller';
import type { Clock } from '../ports/clock';
import { done, fail, type Result } from '../result';
import { createArbiter } from './arbiter';
import { createHubFleet, type HubFleetParts } from './hubFleet';
import { greet, openLine } from './line';
import { HUB_TOKEN_KEY, type HubLink } from './link';
import { pairWithHub, type PairingFailure, type PairingRequest } from './pairing';
import { createSwitchingFleet } from './switchingFleet';

interface Parts extends HubFleetParts {
  clock: Clock;
  mayReadHub: () => boolean;
  savedLink: HubLink | null;
  saveLink: (link: HubLink | null) => void;
}

export function createHubClient(parts: Parts) {
  const { engine, secrets, clock } = parts;

  function connect(link: HubLink) {
    const call = openLine({ ...link, readToken: () => secrets.get(HUB_TOKEN_KEY), clock });
    return { link, call, fleet: createHubFleet(link, call, parts) };
  }

  let paired = parts.savedLink && connect(parts.savedLink);
  const pairedHub = () => paired?.fleet ?? null;
  const arbiter = createArbiter(pairedHub(), parts);

  function keep(link: HubLink | null) {
    paired = link && connect(link);
    parts.saveLink(link);
    return pairedHub();
  }

  const call: Caller = async (contract, request) =>
    paired?.call(contract, request) ??
    fail({ code: 'unauthorized', message: 'No hub is paired.', status: null });

  return {
    fleet: createSwitchingFleet({ engine, arbiter, pairedHub }),
    watch: arbiter.state,
    link: () => paired?.link ?? null,
    consult: arbiter.consult,
    call,

    async pair(request: PairingRequest): Promise<Result<void, PairingFailure>> {
      const result = await arbiter.changeHub(async (switchTo) => {
        const pairing = await pairWithHub(request, parts);
        if (!pairing.ok) return pairing;
        // What the hub saw before this phone joined is listed, but is no news.
        await engine.adoptReplica(pairing.value.replica, () => false);
        switchTo(keep(pairing.value.link));
        return done;
      });
      await arbiter.consult();
      return result;
    },

    /** Takes a new address, if the paired hub is the one that answers there. */
    async moveTo(url: string) {
      const greeted = await greet(url);
      const hasMoved = await arbiter.changeHub(async (switchTo) => {
        if (!greeted.ok || greeted.value !== paired?.link.hubId) return false;
        switchTo(keep({ ...paired.link, url }));
        return true;
      });
      if (hasMoved) await arbiter.consult();
      return hasMoved;
    },

    /** Always unpairs the phone, which keeps its copy of the fleet. Tells if the hub heard of it. */
    unpair: () =>
      arbiter.changeHub(async (switchTo) => {
        if (!paired) return false;
        const revoked = await call(hubAccessApi.revokePhone, {
          params: { id: paired.link.phoneId },
        });
        switchTo(keep(null));
        await secrets.remove(HUB_TOKEN_KEY);
        return revoked.ok || revoked.error.status === 401;
      }),
  };
}

export type HubClient = ReturnType<typeof createHubClient>;
