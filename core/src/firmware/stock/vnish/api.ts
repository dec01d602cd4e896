/** What reading and controlling VNish share: its REST calls, its states and its pools. */
import type { MinerLink } from '../../driver';
import { text } from '../../fields';
import type { IdleCause } from '../../report';
import { askPools } from '../cgminer/common';
import { peek, webApi } from '../web/api';
import { withToken } from '../web/token';

const IDLE_CAUSES = new Map<string | null, IdleCause>([
  ['initializing', 'starting'],
  ['starting', 'starting'],
  ['restarting', 'starting'],
  ['shutting-down', 'paused'],
  ['stopped', 'paused'],
  ['failure', 'fault'],
]);

const pathOf = (name: string) => `/api/v1/${name}`;

export const rest = (link: MinerLink) =>
  webApi(
    withToken(link, {
      loginPath: pathOf('unlock'),
      loginBody: ({ password }) => ({ pw: password }),
      prefix: 'Bearer ',
    }),
    pathOf
  );

export const peekRest = (link: MinerLink, name: string) => peek(link, pathOf(name));

export const idleCauseOf = (state: unknown) => IDLE_CAUSES.get(text(state)) ?? null;

/** The firmware lists the pools of its own fee beside the user's, whose `Type` is 0. */
export const askUserPools = (link: MinerLink) =>
  askPools(link, ({ URL, Type }) => URL !== 'DevFee' && !Type);
