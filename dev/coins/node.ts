/** A coin node's JSON-RPC, as far as the backend uses it, with each coin's own units. */
import type { CoinSymbol } from '@pitlamp/core/coins/model';
import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

import type { Chain } from './market';

/** Generated RPC passwords have characters that a URL must escape. */
export const NODE_LOGIN = { username: 'pitlamp', password: 'stand-in/node=' };

const TIP_HASH = '0'.repeat(20).padEnd(64, 'c4');

function chainInfo(symbol: CoinSymbol, { difficulty, node }: Chain) {
  const shown = node === 'nonsense' ? 0 : difficulty;
  const scrypt = 185_000;
  return {
    chain: node === 'testnet' ? 'test' : 'main',
    blocks: 985_000,
    bestblockhash: TIP_HASH,
    initialblockdownload: node === 'syncing',
    ...(symbol === 'DGB'
      ? { difficulty: scrypt, difficulties: { sha256d: shown, scrypt } }
      : { difficulty: shown }),
  };
}

const subsidyOf = (symbol: CoinSymbol, { subsidy }: Chain) =>
  symbol === 'BCH' || symbol === 'XEC' ? subsidy : Math.round(subsidy * 1e8);

export const createNode = (symbol: CoinSymbol, chain: () => Chain) =>
  new Hono().post('/', basicAuth(NODE_LOGIN), async (http) => {
    const { id, method, params } = await http.req.json<{
      id: string;
      method: string;
      params: unknown[];
    }>();
    const answer = (result: object) => http.json({ result, error: null, id });
    const refuse = (code: number, message: string, status: 404 | 500 = 500) =>
      http.json({ result: null, error: { code, message }, id }, status);

    if (chain().node === 'down') return http.text('Work queue depth exceeded', 503);
    if (chain().node === 'starting') return refuse(-28, 'Loading block index…');
    if (method === 'getblockchaininfo') return answer(chainInfo(symbol, chain()));
    if (method !== 'getblockstats') return refuse(-32601, 'Method not found', 404);
    if (params[0] !== TIP_HASH) return refuse(-5, 'Block not found');
    return answer({ subsidy: subsidyOf(symbol, chain()) });
  });
