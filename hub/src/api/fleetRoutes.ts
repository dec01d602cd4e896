/** The engine, route by route. No rule is decided here. */
import { hubFleetApi as routes } from '@pitlamp/core/contracts/hub';
import type { FleetFailure, FleetResult } from '@pitlamp/core/fleet/fleet';
import type { Routes } from '@pitlamp/core/http/api';
import { Refusal } from '@pitlamp/core/http/refusal';

import type { HubContext } from './context';

const STATUSES: Record<FleetFailure['reason'], Refusal['status']> = {
  invalid: 400,
  'limit-reached': 403,
  'not-found': 404,
  duplicate: 409,
  'hub-unreachable': 503,
  storage: 507,
};

async function orRefusal<T>(pending: FleetResult<T>) {
  const result = await pending;
  if (result.ok) return result.value;
  const { error } = result;
  const message = error.reason === 'duplicate' ? error.name : `Refused as ${error.reason}.`;
  throw new Refusal(STATUSES[error.reason], error.reason, message);
}

export function addFleetRoutes(paired: Routes<string>, { engine, policies, status }: HubContext) {
  paired(routes.read, async () => ({ status: await status(), replica: engine.exportReplica() }));
  paired(routes.merge, async ({ body: { roster, ...options } }) => {
    const outcome = await orRefusal(engine.mergeRoster(roster, options));
    return { outcome, replica: engine.exportReplica() };
  });
  paired(routes.setPolicy, async ({ body, caller }) => {
    engine.setPolicy(await policies.hear(caller, body));
  });

  paired(routes.addMiner, ({ body }) => orRefusal(engine.addMiner(body)));
  paired(routes.editMiner, ({ params, body }) => orRefusal(engine.editMiner(params.id, body)));
  paired(routes.removeMiner, ({ params }) => orRefusal(engine.removeMiner(params.id)));
  paired(routes.reorderMiners, ({ body }) => orRefusal(engine.reorderMiners(body.minerIds)));
  paired(routes.announceChange, ({ params, body }) =>
    orRefusal(engine.announceChange(params.id, body.change, body.pools))
  );
  paired(routes.withdrawChange, ({ params, body }) =>
    orRefusal(engine.withdrawChange(params.id, body.change))
  );
  paired(routes.saveRule, ({ body }) => orRefusal(engine.saveRule(body)));
  paired(routes.removeRule, ({ params }) => orRefusal(engine.removeRule(params.id)));
  paired(routes.dismissEvent, ({ params }) => orRefusal(engine.dismissEvent(params.id)));
  paired(routes.readHistory, ({ query }) =>
    orRefusal(engine.readHistory({ ...query, minerId: query.minerId ?? null }))
  );
}
