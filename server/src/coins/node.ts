/** Reads a coin's difficulty and block reward from its node, over JSON-RPC. */
import type { CoinSymbol } from '@pitlamp/core/coins/model';
import { z } from 'zod';

import { askSource } from './source';

const positive = z.number().positive();

const plainDifficulty = z.object({ difficulty: positive }).transform((info) => info.difficulty);
const inSatoshis = positive.int().transform((satoshis) => satoshis / 1e8);

/** BTC, BCH and XEC share a port. The bounds refuse a node that is set under the wrong coin. */
const NODES: Record<CoinSymbol, { difficulty: z.ZodType<number>; reward: z.ZodType<number> }> = {
  BTC: { difficulty: plainDifficulty, reward: inSatoshis },
  BCH: { difficulty: plainDifficulty, reward: positive.max(50) },
  // The rest of an eCash block goes to the miner fund and to staking.
  XEC: {
    difficulty: plainDifficulty,
    reward: positive.max(50e6).transform((xec) => (xec * 58) / 100),
  },
  // DigiByte's plain difficulty is that of whichever algorithm the node itself would mine.
  DGB: {
    difficulty: z
      .object({ difficulties: z.object({ sha256d: positive }) })
      .transform((info) => info.difficulties.sha256d),
    reward: inSatoshis,
  },
  LTC: { difficulty: plainDifficulty, reward: inSatoshis },
  DOGE: { difficulty: plainDifficulty, reward: inSatoshis },
};

const replySchema = z.object({
  result: z.unknown().optional(),
  error: z.object({ message: z.string() }).nullish(),
});

const tipSchema = z.object({
  chain: z.literal('main', 'The node is not on the main chain.'),
  initialblockdownload: z.literal(false, 'The node is still syncing.'),
  bestblockhash: z.string(),
});

async function callNode(url: string, method: string, params: unknown[]) {
  const data = { jsonrpc: '1.0', id: 'pitlamp', method, params };
  // A node sends its own errors as JSON with HTTP 500.
  const response = await askSource({ url, method: 'post', data, validateStatus: null });
  const reply = replySchema.safeParse(response.data).data;
  if (!reply) throw new Error(`The node answered HTTP ${response.status} with no result.`);
  if (reply.error) throw new Error(reply.error.message);
  return reply.result;
}

export async function readChain(symbol: CoinSymbol, url: string) {
  const node = NODES[symbol];
  const info = await callNode(url, 'getblockchaininfo', []);
  const { bestblockhash } = tipSchema.parse(info);
  const stats = await callNode(url, 'getblockstats', [bestblockhash, ['subsidy']]);
  return {
    difficulty: node.difficulty.parse(info),
    blockReward: z.object({ subsidy: node.reward }).parse(stats).subsidy,
  };
}
