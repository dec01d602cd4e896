/** Pairs the phone with a hub. It only adds, and a pairing that fails leaves the phone as it was. */
import { hubAccessApi, hubFleetApi, MAX_PHONE_NAME_LENGTH, openHubApi } from '../contracts/hub';
import type { Engine } from '../fleet/engine';
import { readLogin } from '../fleet/logins';
import type { Policy } from '../fleet/policy';
import type { Replica } from '../fleet/transfer';
import type { Caller } from '../http/caller';
import type { Clock } from '../ports/clock';
import type { SecretStore } from '../ports/secrets';
import { fail, ok, type Result } from '../result';
import type { Invitation } from './address';
import { callerAt, greet, openLine, troubleOf, type HubTrouble } from './line';
import { HUB_TOKEN_KEY, rekeyReplica, translatorsOf, type HubLink } from './link';

export type PairingFailure = HubTrouble | 'wrong-code' | 'no-code' | 'storage';

export interface PairingRequest extends Invitation {
  phoneName: string;
}

interface Parts {
  engine: Engine;
  secrets: SecretStore;
  clock: Clock;
  policy: () => Policy;
}

async function handOver(call: Caller, { engine, secrets, policy }: Parts) {
  const told = await call(hubFleetApi.setPolicy, { body: policy() });
  if (!told.ok) return told;
  // From here on the hub judges, so the baselines that it gets must be the phone's last.
  await engine.stop();
  const roster = engine.exportRoster();
  const logins = await Promise.all(
    roster.miners.map(async ({ id }) => {
      const login = await readLogin(secrets, id);
      return login ? [[id, login] as const] : [];
    })
  );
  return call(hubFleetApi.merge, {
    body: { roster, source: 'pairing', logins: Object.fromEntries(logins.flat()) },
  });
}

/** Resolves with the link, and with the joined fleet under the phone's ids. */
export async function pairWithHub(
  { url, code, phoneName }: PairingRequest,
  parts: Parts
): Promise<Result<{ link: HubLink; replica: Replica }, PairingFailure>> {
  const greeted = await greet(url);
  if (!greeted.ok) return greeted;
  const name = phoneName.trim().slice(0, MAX_PHONE_NAME_LENGTH);
  const admitted = await callerAt(url)(openHubApi.pair, { body: { code, name } });
  if (!admitted.ok) {
    const { error } = admitted;
    return fail(
      error.code === 'wrong-code' || error.code === 'no-code' ? error.code : troubleOf(error)
    );
  }

  const { phoneId, token } = admitted.value;
  const hubId = greeted.value;
  const call = openLine({ url, hubId, readToken: async () => token, clock: parts.clock });
  async function withdraw(failure: PairingFailure) {
    await call(hubAccessApi.revokePhone, { params: { id: phoneId } });
    return fail(failure);
  }

  const merged = await handOver(call, parts)
    .then(async (handed) => {
      // Last, because it replaces the token of a pairing that must outlive any failure of this one.
      if (handed.ok) await parts.secrets.set(HUB_TOKEN_KEY, token);
      return handed;
    })
    .catch(() => null);
  if (!merged?.ok) return withdraw(merged ? troubleOf(merged.error) : 'storage');

  const { outcome, replica } = merged.value;
  const renamed = Object.entries(outcome.ids).filter(([ours, theirs]) => ours !== theirs);
  const link = { url, hubId, phoneId, aliases: Object.fromEntries(renamed) };
  return ok({ link, replica: rekeyReplica(replica, translatorsOf(link).toPhone) });
}
