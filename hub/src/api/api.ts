/** The hub's HTTP API: its open routes, and those about who may use it. */
import { HUB_PROTOCOL, hubAccessApi, openHubApi } from '@pitlamp/core/contracts/hub';
import { createApi } from '@pitlamp/core/http/api';
import { Refusal } from '@pitlamp/core/http/refusal';

import type { HubContext } from './context';
import { addFleetRoutes } from './fleetRoutes';
import { gzip } from './gzip';

/** A hundred miners with their baselines are about 200 kB. */
const MAX_BODY_BYTES = 4_000_000;

const CODE_REFUSALS = {
  'wrong-code': 'That is not the pairing code.',
  'no-code': 'The code is expired, used or out of tries. Make a new one with the pair command.',
};

export function createHubApi(context: HubContext) {
  const { hubId, phones, relay, log } = context;
  const api = createApi({
    title: 'Pitlamp hub',
    version: String(HUB_PROTOCOL),
    maxBodyBytes: MAX_BODY_BYTES,
    onFault: (err, http) => log.error({ err, path: http.req.path }, 'A request failed.'),
  });
  api.app.use(gzip);

  api.open(openHubApi.health, () => ({
    service: 'pitlamp-hub' as const,
    hubId,
    protocol: HUB_PROTOCOL,
  }));
  api.open(openHubApi.pair, async ({ body: { code, name } }) => {
    const pairing = await phones.pair(code, name);
    if (!pairing.ok) throw new Refusal(403, pairing.error, CODE_REFUSALS[pairing.error]);
    log.info({ phone: name }, 'A phone was paired.');
    return pairing.value;
  });

  const paired = api.guarded(phones.identify);
  paired(hubAccessApi.listPhones, phones.list);
  paired(hubAccessApi.revokePhone, async ({ params }) => {
    await relay.unlinkFrom(params.id);
    await phones.revoke(params.id);
  });
  paired(hubAccessApi.grantRelay, ({ body, caller }) => relay.link({ ...body, phoneId: caller }));
  addFleetRoutes(paired, context);

  return api.app;
}
